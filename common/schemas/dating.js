import { z } from 'zod';
import { ADULT_AGE } from '../age.js';
import { LIMITS } from '../limits.js';
import { flag, id, latitude, longitude, optionalText, text, wholeNumber } from './fields.js';

export const GENDERS = ['woman', 'man', 'nonbinary'];

export const DATING_LIMITS = { name: 30, photos: 6, placeName: 200, age: 120, km: 500 };

const gender = z.enum(GENDERS, 'Choose woman, man or non-binary');
const age = wholeNumber(ADULT_AGE, DATING_LIMITS.age);
const distinct = (values) => [...new Set(values)];

const NO_PHOTO = 'Add at least one photo';
const NO_INTEREST = 'Choose who you would like to meet';

const fields = z.object({
  name: text(DATING_LIMITS.name, 'Enter a first name or a nickname'),
  photoIds: z
    .array(id, NO_PHOTO)
    .min(1, NO_PHOTO)
    .max(DATING_LIMITS.photos, `Add at most ${DATING_LIMITS.photos} photos`)
    .transform(distinct),
  birthDate: z.iso.date('Enter your date of birth'),
  gender,
  interestedIn: z.array(gender, NO_INTEREST).min(1, NO_INTEREST).transform(distinct),
  ageMin: age,
  ageMax: age,
  maxKm: wholeNumber(1, DATING_LIMITS.km),
  bio: optionalText(LIMITS.bio),
  lat: latitude,
  lng: longitude,
  placeName: optionalText(DATING_LIMITS.placeName),
  paused: flag,
});

/** A whole dating profile. What is optional keeps its saved value, or starts at a default. */
export const datingProfileSchema = fields.partial({
  birthDate: true,
  ageMin: true,
  ageMax: true,
  maxKm: true,
  paused: true,
});

export const swipeSchema = z.object({ toId: id, liked: z.boolean('Choose like or pass') });
