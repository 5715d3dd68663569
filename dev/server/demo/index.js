import { moveBy } from '@pinfolk/common/geo';
import { latitude, longitude } from '@pinfolk/common/schemas/fields';
import { seedChats } from './chats.js';
import { seedDating } from './dating.js';
import { seedDoor } from './door.js';
import { seedEvents } from './events.js';
import { seedGuests } from './guests.js';
import { seedMembers } from './members.js';
import { seedPlaces } from './places.js';
import { seedPresence } from './presence.js';
import { seedPromotions } from './promotions.js';
import { seedReports } from './reports.js';
import { seedSales } from './sales.js';

/**
 * @typedef {object} Town
 * @property {(eastKm: number, northKm: number) => { lat: number, lng: number }} at A position, from the centre.
 * @property {Record<keyof import('./logins.js').DEMO_LOGINS, string>} logins The member id of each demo login.
 * @property {string[]} residents The ids of the members that nobody signs in as, who act by themselves.
 */

/**
 * Adds what is missing of its part of the town, at every start. One that keeps running gives a function that stops it.
 * @typedef {(ctx: object, town: Town) => Promise<(() => unknown) | void>} Seeder
 */

/** @type {Seeder[]} */
const SEEDERS = [
  seedPresence,
  seedPlaces,
  seedPromotions,
  seedEvents,
  seedSales,
  seedGuests,
  seedDoor,
  seedChats,
  seedDating,
  seedReports,
];

const DOWNTOWN_CHICAGO = '41.8835,-87.6285';

function measureFrom(centre) {
  const [lat, lng] = centre
    .trim()
    .split(/[,; ]+/)
    .map(Number);
  if (!latitude.safeParse(lat).success || !longitude.safeParse(lng).success) {
    throw new Error(`DEV_TOWN_AT must be a latitude and a longitude, such as ${DOWNTOWN_CHICAGO}`);
  }
  return (eastKm, northKm) => moveBy({ lat, lng }, eastKm, northKm);
}

/** Fills the town through the server's own operations, and gives a function that stops its residents. */
export function openDemoTown(ctx, centre) {
  const at = measureFrom(centre || DOWNTOWN_CHICAGO);
  console.log('Preparing the demo town.');
  return ctx.db.transaction(async (turn) => {
    await ctx.db.lock('demo town', turn);
    const town = { at, ...(await seedMembers(ctx)) };
    const stops = [];
    for (const seed of SEEDERS) stops.push(await seed(ctx, town));
    return () => Promise.all(stops.map((stop) => stop?.()));
  });
}
