import { z } from 'zod';
import { MAX_DATING_AGE, MIN_DATING_AGE } from '../age.js';
import { LIMITS } from '../limits.js';
import { flag, fromQuery, id, latitude, longitude, optionalText, text, wholeNumber } from './fields.js';
import { PLACE_LIMITS } from './places.js';

export const GENDERS = ['woman', 'man', 'nonbinary'];

export const DATING_LIMITS = { nameLength: 30, photoCount: 6, distanceKm: 500 };

export const DATING_DEFAULTS = { ageMin: MIN_DATING_AGE, ageMax: 99, maxKm: 25, paused: false };

const PHOTO_REQUIRED = 'Add at least one photo';
const INTEREST_REQUIRED = 'Choose who you would like to meet';

const removeDuplicates = (values) => [...new Set(values)];

const gender = z.enum(GENDERS, 'Choose woman, man or non-binary');
// A text input holds an age as a string, as a query string does.
const age = fromQuery(wholeNumber(MIN_DATING_AGE, MAX_DATING_AGE));

export const datingDetailsSchema = z.object({
  name: text(DATING_LIMITS.nameLength, 'Enter a first name or a nickname'),
  birthDate: z.iso.date('Enter your date of birth'),
  gender,
  bio: optionalText(LIMITS.bio),
});

export const datingPhotosSchema = z.object({
  photoIds: z
    .array(id, PHOTO_REQUIRED)
    .min(1, PHOTO_REQUIRED)
    .max(DATING_LIMITS.photoCount, `Add at most ${DATING_LIMITS.photoCount} photos`)
    .transform(removeDuplicates),
});

export const datingPreferencesSchema = z
  .object({
    interestedIn: z.array(gender, INTEREST_REQUIRED).min(1, INTEREST_REQUIRED).transform(removeDuplicates),
    ageMin: age,
    ageMax: age,
    maxKm: wholeNumber(1, DATING_LIMITS.distanceKm),
    lat: latitude,
    lng: longitude,
    placeName: optionalText(PLACE_LIMITS.name),
  })
  .refine(({ ageMin, ageMax }) => ageMin <= ageMax, {
    path: ['ageMax'],
    error: 'The oldest age cannot be below the youngest',
    // Runs even while other fields are invalid, so that a form shows all its errors at once.
    when: ({ value }) => Number.isInteger(value.ageMin) && Number.isInteger(value.ageMax),
  });

/** A complete dating profile. */
export const datingProfileSchema = datingPreferencesSchema.safeExtend({
  ...datingDetailsSchema.shape,
  ...datingPhotosSchema.shape,
  paused: flag,
});

/** A partial update. An omitted field keeps its stored value, or takes its default in a new profile. */
export const datingUpdateSchema = z.object(datingProfileSchema.shape).partial();

export const swipeSchema = z.object({ toId: id, liked: z.boolean('Choose like or pass') });
