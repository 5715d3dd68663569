import { useAlerts } from '../hooks/useAlerts';
import { useChatUpdates } from '../hooks/useChatUpdates';
import { useEventUpdates } from '../hooks/useEvents';
import { useOrderResumption } from '../hooks/useOrderResumption';
import { usePublishPresence } from '../hooks/usePresence';
import { useScanSync } from '../hooks/useScanSync';
import { useTickets } from '../hooks/useTickets';

/** What goes on whichever screen is open. It draws nothing. */
export function BackgroundWork() {
  usePublishPresence();
  useChatUpdates();
  useEventUpdates();
  useOrderResumption();
  useScanSync();
  useAlerts();
  // Loaded now, so that they are on the phone before the signal goes.
  useTickets();
  return null;
}
