import { useEffect, useEffectEvent } from 'react';
import { useRealtime } from '../components/contexts/RealtimeContext';
import { useServices } from '../components/contexts/ServicesContext';
import { useApi } from '../components/contexts/SessionContext';
import { subscribeToActivity } from '../services/activity';
import { createActivityAlert, isActivityEnabled } from '../utils/activityAlerts';
import { showToast } from '../utils/toast';
import { useAlertPermission } from './useAlertPermission';
import { useAlertSettings } from './useAlertSettings';
import { useAlertTargets } from './useAlertTargets';
import { useForeground } from './useConnection';

/** Shows activity as system notifications when there is a PushChannel and permission, and otherwise as banners. */
export function useActivityAlerts() {
  const { alerts, createPushChannel } = useServices();
  const api = useApi();
  const realtime = useRealtime();
  const isForeground = useForeground();
  const { data: settings } = useAlertSettings();
  const { permission } = useAlertPermission();
  const { isTargetVisible, openTarget } = useAlertTargets();
  const isPushEnabled = Boolean(createPushChannel) && permission === 'granted';

  const handleActivity = useEffectEvent((activity) => {
    if (!settings || !isActivityEnabled(activity, settings)) return;
    const alert = createActivityAlert(activity);
    // In the foreground a match has a screen of its own.
    if (isForeground && (activity.type === 'match' || isTargetVisible(alert.target))) return;

    if (isPushEnabled) {
      alerts.showAlert(alert);
    } else if (isForeground) {
      showToast(alert.title, { detail: alert.body, icon: 'chatbubbles', onPress: () => openTarget(alert.target) });
    }
  });

  useEffect(() => {
    if (!isPushEnabled) return subscribeToActivity(realtime, (activity) => handleActivity(activity));

    const channel = createPushChannel({ api, realtime });
    const removeListener = channel.onMessage((activity) => handleActivity(activity));
    channel.register();
    return () => {
      removeListener();
      channel.unregister();
    };
  }, [isPushEnabled, createPushChannel, api, realtime]);
}
