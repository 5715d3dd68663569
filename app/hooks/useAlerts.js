import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../components/contexts/ServicesContext';
import { useActivityAlerts } from './useActivityAlerts';
import { useAlertTargets } from './useAlertTargets';
import { useEventReminders } from './useEventReminders';

/** Shows activity alerts, schedules event reminders, and opens the target of a tapped notification. */
export function useAlerts() {
  const { alerts } = useServices();
  const { openTarget } = useAlertTargets();
  const handleTap = useEffectEvent(openTarget);

  useActivityAlerts();
  useEventReminders();
  useEffect(() => alerts.onTap((target) => handleTap(target)), [alerts]);
}
