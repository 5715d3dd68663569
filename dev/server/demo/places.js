import { importVenues } from '@pinfolk/server/places/import/importVenues';
import { DEMO_EVENTS } from './eventList.js';

/** `offsetKm` is the distance east and north of the town centre. */
const OTHER_VENUES = [
  { name: 'Alder Street Library', address: '40 Alder Street', offsetKm: [-0.1, -0.8] },
  { name: 'Boulder Works', address: '12 Foundry Lane', offsetKm: [-1.3, -0.3] },
  { name: 'Café Größenwahn', address: '7 Printers Row', offsetKm: [0.05, -1.1] },
  { name: 'Copper Kettle Hall', address: '220 Market Street', offsetKm: [-0.45, 0.9] },
  { name: 'Lakeside Lecture Theatre', address: '1 College Walk', offsetKm: [0.3, -1.4] },
  { name: 'Marlowe Playhouse', address: '88 Theatre Square', offsetKm: [0.1, 0.25] },
  { name: 'Northlight Gallery', address: '305 Orchard Avenue', offsetKm: [-0.6, 1.4] },
  { name: 'Riverside Sports Centre', address: '2 Towpath Road', offsetKm: [-1.1, 1.0] },
  { name: 'Signal Box Coworking', address: '61 Station Road', offsetKm: [-0.95, -0.45] },
  { name: 'The Velvet Attic', address: '19 Lantern Court', offsetKm: [-0.2, 1.9] },
];

/** @type {import('./index.js').Seeder} */
export async function seedPlaces(ctx, town) {
  const inPersonEvents = DEMO_EVENTS.filter((event) => event.venueName);
  const eventVenues = inPersonEvents.map(({ venueName, offsetKm }) => ({ name: venueName, offsetKm }));
  const records = [...eventVenues, ...OTHER_VENUES].map(({ offsetKm, ...venue }) => ({
    ...venue,
    ...town.at(...offsetKm),
  }));
  await importVenues(ctx, records);
}
