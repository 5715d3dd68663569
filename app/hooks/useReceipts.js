import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRealtime } from '../components/contexts/RealtimeContext';
import { useForeground } from './useConnection';

/**
 * Sends a receipt and never rejects: the next connection resends a read receipt, and a fetch marks delivery.
 * @param {'message:delivered' | 'message:read'} event
 */
export const sendReceipt = (realtime, event, { conversationId, seq }) =>
  Promise.allSettled([realtime.send(event, { conversationId, seq })]);

/** Reports messages up to `seq` as read while the screen is focused and the app is in the foreground. */
export function useReadReceipt(conversationId, seq) {
  const realtime = useRealtime();
  const isFocused = useIsFocused();
  const isForeground = useForeground();

  useEffect(() => {
    if (!seq || !isFocused || !isForeground) return undefined;
    const sendReadReceipt = () => sendReceipt(realtime, 'message:read', { conversationId, seq });
    sendReadReceipt();
    return realtime.on('connect', sendReadReceipt);
  }, [realtime, conversationId, seq, isFocused, isForeground]);
}
