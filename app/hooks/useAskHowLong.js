import { mapFace } from '@pinfolk/common/mapFace';
import { TIMER_HOURS } from '@pinfolk/common/schemas/profile';
import { useDialog } from '../components/contexts/DialogContext';
import { formatCount, formatList } from '../utils/format';

const DURATIONS = [
  ...TIMER_HOURS.map((hours) => ({ label: `For ${formatCount(hours, 'hour')}`, value: hours })),
  { label: 'Until I switch it off', value: null },
];

const FIELD_NAMES = {
  displayName: 'name',
  photoUrl: 'photo',
  bio: 'bio',
  links: 'links',
  hereFor: 'reason for being here',
};

function describeFace(profile) {
  const face = mapFace(profile);
  const shown = Object.keys(FIELD_NAMES).filter((field) => field in face);
  if (shown.length === 0) return `your handle, ${face.handle}, and nothing else about you`;
  const names = ['handle', ...shown.map((field) => FIELD_NAMES[field])];
  return `your ${formatList(names)}`;
}

/**
 * The questions asked before a timed switch goes on. Each says who will see what, and gives the hours chosen, null for
 * "until I switch it off", or undefined if the member thinks better of it.
 */
export function useAskHowLong() {
  const dialog = useDialog();

  return {
    toBeVisible: (profile) =>
      dialog.choose({
        title: 'Go visible on the map?',
        message:
          `Visible members within 25 km will see where you are, to about ${profile.roughPosition ? '1 km' : '100 m'}. ` +
          `They will see ${describeFace(profile)}. Your pin goes 15 minutes after you close Pinfolk.`,
        options: DURATIONS,
        cancelLabel: 'Stay hidden',
      }),

    toBroadcast: () =>
      dialog.choose({
        title: 'Broadcast your links?',
        message: 'Anyone who can see your card will be able to open the links that you have switched on.',
        options: DURATIONS,
      }),
  };
}
