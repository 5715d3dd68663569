import { LIMITS } from '@pinfolk/common/limits';
import { noteSchema } from '@pinfolk/common/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useRelationship, useRespondToRequest, useSendRequest } from '../hooks/useRequests';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useStored } from '../hooks/useStored';
import { Button } from './Button';
import { TextField } from './form/TextField';
import { Notice } from './Notice';
import { RequestNote } from './RequestNote';

function NoteForm({ initialNote, onChangeNote, onSubmit }) {
  const form = useSchemaForm(noteSchema, { note: initialNote });
  return (
    <View style={styles.container}>
      <TextField
        multiline
        labelHidden
        control={form.control}
        name="note"
        label="Note"
        placeholder="Add a note (optional)"
        limit={LIMITS.requestNote}
        onChange={({ nativeEvent }) => onChangeNote(nativeEvent.text)}
      />
      <Button sends icon="chatbubble-ellipses" label="Send chat request" onPress={form.submit(onSubmit)} />
    </View>
  );
}

function PendingRequest({ request, onAccepted }) {
  const respondToRequest = useRespondToRequest();
  const handleAccept = async () => onAccepted(await respondToRequest(request.id, 'accept'));

  return (
    <View style={styles.container}>
      <Notice icon={request.incoming ? 'mail-unread' : 'paper-plane'}>
        {request.incoming ? 'They have asked to chat with you.' : 'Request sent. You can chat once they accept.'}
      </Notice>
      <RequestNote note={request.note} />
      {request.incoming ? (
        <Button sends label="Accept request" onPress={handleAccept} />
      ) : (
        <Button sends kind="soft" label="Cancel request" onPress={() => respondToRequest(request.id, 'cancel')} />
      )}
    </View>
  );
}

/**
 * Sends a chat request to the face `toId`. Renders the pending request or a link to the chat when one already exists.
 * @param {object} props
 * @param {string} props.toId
 * @param {'map' | 'dating'} props.source
 * @param {(request: object) => void} [props.onSent]
 * @param {() => void} [props.onOpenChat] Called before navigating to the chat.
 */
export function RequestForm({ toId, source, onSent, onOpenChat }) {
  const navigation = useNavigation();
  const { data: relationship, error } = useRelationship(toId, source);
  const sendRequest = useSendRequest();
  // A sheet closes on a tap outside it, so the note is saved on each change.
  const [draft, saveDraft] = useStored(`requestDraft:${toId}`, '');

  function openChat({ conversationId }) {
    onOpenChat?.();
    navigation.navigate('Chat', { conversationId });
  }

  async function handleSubmit({ note }) {
    const request = await sendRequest({ toId, source, note });
    await saveDraft('');
    onSent?.(request);
    if (request.conversationId) openChat(request);
  }

  if (error?.status === 404) {
    return (
      <Notice icon="eye-off" mood="neutral">
        {error.message}
      </Notice>
    );
  }
  if (relationship?.conversationId) {
    return <Button icon="chatbubbles" label="Open chat" onPress={() => openChat(relationship)} />;
  }
  if (relationship?.request) return <PendingRequest request={relationship.request} onAccepted={openChat} />;
  if (draft === undefined) return null;
  return <NoteForm key={toId} initialNote={draft} onChangeNote={saveDraft} onSubmit={handleSubmit} />;
}

const styles = StyleSheet.create({
  container: { gap: space.md },
});
