import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../components/contexts/ServicesContext';
import { serverNow } from '../services/serverTime';
import { createEventReminders } from '../utils/eventReminders';
import { useAlertPermission } from './useAlertPermission';
import { useAlertSettings } from './useAlertSettings';
import { useStored } from './useStored';
import { useTickets } from './useTickets';

/** Requests the notification permission once, when `isNeeded` first becomes true. */
function usePermissionPrompt(isNeeded) {
  const { permission, requestPermission } = useAlertPermission();
  const [hasPrompted, saveHasPrompted] = useStored('hasPromptedForAlerts', false);
  const shouldPrompt = isNeeded && permission === 'undetermined' && hasPrompted === false;

  const showPrompt = useEffectEvent(() => Promise.all([saveHasPrompted(true), requestPermission()]));

  useEffect(() => {
    if (shouldPrompt) showPrompt();
  }, [shouldPrompt]);
}

/** Keeps the reminders scheduled on the phone in sync with the member's tickets and settings. */
export function useEventReminders() {
  const { alerts } = useServices();
  const { permission } = useAlertPermission();
  const { data: tickets } = useTickets();
  const isEnabled = useAlertSettings().data?.reminders;

  usePermissionPrompt(isEnabled && tickets?.some((ticket) => ticket.status === 'valid'));

  useEffect(() => {
    if (permission !== 'granted' || tickets === undefined || isEnabled === undefined) return;
    alerts.setReminders(isEnabled ? createEventReminders(tickets, serverNow()) : []);
  }, [alerts, permission, tickets, isEnabled]);
}
