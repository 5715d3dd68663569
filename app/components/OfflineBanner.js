import { useOnline } from '../hooks/useConnection';
import { Notice } from './Notice';

export function OfflineBanner({ style }) {
  if (useOnline()) return null;
  return (
    <Notice role="alert" icon="cloud-offline" mood="warning" style={style}>
      You are offline. Sending is paused, and this may be out of date.
    </Notice>
  );
}
