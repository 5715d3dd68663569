import { useAskHowLong } from '../../hooks/useAskHowLong';
import { useEditProfile, useMe } from '../../hooks/useMe';

/** Profile changes that the map offers. Those that expose more first ask for a duration, and do nothing if cancelled. */
export function useVisibilityActions() {
  const me = useMe();
  const editProfile = useEditProfile();
  const askHowLong = useAskHowLong();

  return {
    async goVisible() {
      const onMapHours = await askHowLong.toBeVisible(me);
      if (onMapHours !== undefined) await editProfile({ onMap: true, onMapHours });
    },
    goHidden: () => editProfile({ onMap: false }),

    async startBroadcast() {
      const broadcastHours = await askHowLong.toBroadcast();
      if (broadcastHours !== undefined) await editProfile({ broadcastLinks: true, broadcastHours });
    },
    stopBroadcast: () => editProfile({ broadcastLinks: false }),

    setRoughPosition: (roughPosition) => editProfile({ roughPosition }),
  };
}
