import { DATING_LIMITS } from '@pinfolk/common/schemas/dating';

/** The words for each gender: `singular` for the member, `plural` for who they would like to meet. */
export const GENDER_LABELS = {
  woman: { singular: 'Woman', plural: 'Women' },
  man: { singular: 'Man', plural: 'Men' },
  nonbinary: { singular: 'Non-binary', plural: 'Non-binary people' },
};

export const DISTANCE_OPTIONS_KM = [5, 10, 25, 50, 100, 250, DATING_LIMITS.distanceKm];

/** A touch that moves further than this many points is a drag, not a tap. */
export const MAX_TAP_DISTANCE = 8;
