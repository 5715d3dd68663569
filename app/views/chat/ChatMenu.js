import { getFaceName } from '@pinfolk/common/faces';
import { useNavigation } from '@react-navigation/native';
import { BlockReportButtons } from '../../components/BlockReportButtons';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/contexts/DialogContext';
import { Sheet } from '../../components/Sheet';
import { useChatRefresh } from '../../hooks/useChatRefresh';
import { useUnmatch } from '../../hooks/useMatches';
import { closeScreen } from '../../utils/closeScreen';
import { PeerCard } from './PeerCard';
import { RevealSection } from './RevealSection';

/** The peer's profile and the actions on a chat: reveal (map) or unmatch (dating), block and report. */
export function ChatMenu({ conversation, onClose }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const unmatch = useUnmatch();
  const refreshChats = useChatRefresh();
  const { id, peer, source } = conversation;
  const name = getFaceName(peer);

  async function handleUnmatch() {
    const isConfirmed = await dialog.confirm({
      title: `Unmatch ${name}?`,
      message: 'The chat ends for both of you, and you will not see each other in Dating again.',
      confirmLabel: 'Unmatch',
      destructive: true,
    });
    if (!isConfirmed) return;
    await unmatch(id);
    closeScreen(navigation);
    await refreshChats();
  }

  return (
    <Sheet label={name} onClose={onClose}>
      <PeerCard peer={peer} source={source} />
      {source === 'dating' ? (
        <Button sends kind="softDanger" icon="heart-dislike" label="Unmatch" onPress={handleUnmatch} />
      ) : (
        <RevealSection conversation={conversation} />
      )}
      <BlockReportButtons
        face={peer}
        source={source}
        reportTarget={{ kind: 'chat', targetId: id }}
        onBlocked={() => closeScreen(navigation)}
      />
    </Sheet>
  );
}
