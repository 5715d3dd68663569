import { datingDetailsSchema, datingPhotosSchema, datingPreferencesSchema } from '@pinfolk/common/schemas/dating';
import { calculateAge, getAgeError } from '@pinfolk/common/age';
import { formatISO } from 'date-fns/formatISO';
import { serverNow } from '../../../services/serverTime';
import { DetailsFields } from './DetailsFields';
import { PhotosField } from './PhotosField';
import { PreferencesFields } from './PreferencesFields';

/** Applies the server's age rule on the phone too, so that a minor is stopped before uploading any photo. */
function validateAge(birthDate, context) {
  const today = formatISO(serverNow(), { representation: 'date' });
  const message = getAgeError(calculateAge(birthDate, today));
  if (message) context.addIssue({ code: 'custom', message });
}

/**
 * One part of a dating profile: a step of the setup, and later a page of the editor.
 * @typedef {{ title: string, schema: import('zod').ZodType, Fields: React.ComponentType }} ProfileSection
 */

/** @type {Record<string, ProfileSection>} In setup order. */
export const PROFILE_SECTIONS = {
  details: {
    title: 'About you',
    schema: datingDetailsSchema.extend({ birthDate: datingDetailsSchema.shape.birthDate.superRefine(validateAge) }),
    Fields: DetailsFields,
  },
  photos: { title: 'Photos', schema: datingPhotosSchema, Fields: PhotosField },
  preferences: { title: 'Preferences', schema: datingPreferencesSchema, Fields: PreferencesFields },
};
