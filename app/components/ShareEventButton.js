import { useServices } from './contexts/ServicesContext';
import { IconButton } from './IconButton';

/** Opens the share sheet with the link of a published `event`. It renders nothing for any other status. */
export function ShareEventButton({ event, kind }) {
  const { share } = useServices();
  if (event.status !== 'published' || !event.shareUrl) return null;
  const shareEvent = () => share.shareLink({ title: event.title, url: event.shareUrl });
  return <IconButton kind={kind} icon="share-outline" label="Share" onPress={shareEvent} />;
}
