const KB = 1024;
const MB = 1024 * KB;

/** Sizes that the app and the server both enforce. Text lengths are in Unicode code points. */
export const LIMITS = {
  jsonBytes: 256 * KB,
  imageBytes: 10 * MB,
  imageMegapixels: 50,
  venueFileBytes: 100 * MB,
  displayName: 50,
  bio: 500,
  links: 6,
  url: 2000,
  requestNote: 200,
  message: 2000,
  pinsPerLayer: 100,
  capacity: 100_000,
  ticketTypes: 20,
  ticketsPerOrder: 10,
  scansPerSync: 500,
  doorStaff: 50,
  announcement: 500,
  announcementsPerDay: 3,
};
