import { imageUrl } from '../images/presenter.js';
import { ageOf } from './birthdays.js';

/**
 * All that others may know of a member in dating. Nothing in it is shared with their other faces.
 * @typedef {{ id: string, name: string, age: number, photos: string[], bio: string }} DatingFace
 */

/** What the presenters need of the profile that a query calls `alias`. */
export const faceColumns = (alias) => `
  ${alias}.id, ${alias}.name, ${alias}.bio, ${alias}.tz, to_char(${alias}.birth_date, 'YYYY-MM-DD') as "birthDate",
  array(
    select address from images where id = any(${alias}.photo_ids) order by array_position(${alias}.photo_ids, id)
  ) as "photoAddresses"`;

/** @returns {DatingFace} */
export const presentDatingFace = (ctx, profile) => ({
  id: profile.id,
  name: profile.name,
  age: ageOf(ctx, profile),
  photos: profile.photoAddresses.map((address) => imageUrl(ctx, address)),
  bio: profile.bio,
});
