import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { useDialog } from '../../components/contexts/DialogContext';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useBlocks, useUnblock } from '../../hooks/useBlocks';
import { formatDay } from '../../utils/format';
import { showToast } from '../../utils/toast';

const SOURCE_LABELS = { map: 'Map', dating: 'Dating' };

function BlockedUserRow({ block }) {
  const { confirm } = useDialog();
  const unblock = useUnblock();

  async function handleUnblock() {
    const isConfirmed = await confirm({
      title: `Unblock ${block.name}?`,
      message: 'You will be able to see and message each other again.',
      confirmLabel: 'Unblock',
    });
    if (!isConfirmed) return;
    await unblock(block.id);
    showToast(`Unblocked ${block.name}`);
  }

  return (
    <RowsCard>
      <Row
        leading={<Avatar handle={block.handle ?? block.name} photoUrl={block.photoUrl} />}
        title={block.name}
        subtitle={`${SOURCE_LABELS[block.source]} · ${formatDay(block.createdAt)}`}
        lines={1}
        trailing={
          <Button
            small
            sends
            kind="soft"
            label="Unblock"
            aria-label={`Unblock ${block.name}`}
            onPress={handleUnblock}
          />
        }
      />
    </RowsCard>
  );
}

const renderBlock = ({ item }) => <BlockedUserRow block={item} />;

export function BlockedUsersScreen() {
  const blocksQuery = useBlocks();

  return (
    <Screen title="Blocked users">
      <QueryList
        query={blocksQuery}
        renderItem={renderBlock}
        empty={
          <EmptyState
            icon="ban"
            title="Nobody is blocked"
            message="You can block anyone from their card or your chat. You then vanish for each other, and they are not told."
          />
        }
      />
    </Screen>
  );
}
