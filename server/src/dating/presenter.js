import { distanceBand, distanceKm } from '@pinfolk/common/geo';
import { imageUrl } from '../images/presenter.js';
import { getAge } from './age.js';

/**
 * Everything that other members receive about a dating profile. It shares no value with the owner's other faces.
 * @typedef {{ id: string, name: string, age: number, photos: string[], bio: string }} DatingFace
 */

/** The columns that `presentDatingFace` reads, from a table aliased `profile`. */
export const FACE_COLUMNS_SQL = `
  profile.id, profile.name, profile.bio, profile.tz, to_char(profile.birth_date, 'YYYY-MM-DD') as "birthDate",
  array(
    select address from images where id = any(profile.photo_ids) order by array_position(profile.photo_ids, id)
  ) as "photoAddresses"`;

/** @returns {DatingFace} */
export const presentDatingFace = (ctx, profile) => ({
  id: profile.id,
  name: profile.name,
  age: getAge(ctx, profile),
  photos: profile.photoAddresses.map((address) => imageUrl(ctx, address)),
  bio: profile.bio ?? '',
});

/** A face in the deck: it carries a distance band, never a position. */
export const presentCard = (ctx, card, viewer) => ({
  ...presentDatingFace(ctx, card),
  distanceBand: distanceBand(distanceKm(viewer, card)),
});

/** A profile for its owner: `face` plus the private fields. `photoIds` is parallel to `face.photos`. */
export const presentOwnProfile = (face, profile) => ({
  ...face,
  photoIds: profile.photoIds,
  birthDate: profile.birthDate,
  gender: profile.gender,
  interestedIn: profile.interestedIn,
  ageMin: profile.ageMin,
  ageMax: profile.ageMax,
  maxKm: profile.maxKm,
  lat: profile.lat,
  lng: profile.lng,
  placeName: profile.placeName,
  paused: profile.paused,
});
