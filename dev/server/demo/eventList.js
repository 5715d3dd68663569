const defineType = (name, priceMinor, quantity) => ({ name, priceMinor, quantity, currency: 'USD' });

/**
 * The demo events: fields of `POST /events`, with invented venues, and these.
 * - `schedule`: the start, as `daysAhead` and a wall-clock `time`, and the duration in `hours`.
 * - `offsetKm`: the venue's distance east and north of the town centre.
 * - `residentIndex`: the organiser. Without it, the demo organiser login hosts the event.
 * - `cover`: a name for `drawEventCover`.
 * - `isDraft`: the event stays unpublished.
 */
export const DEMO_EVENTS = [
  {
    title: 'Rooftop Jazz Night',
    description:
      'Three sets under heated canopies, with the skyline behind the band.\n\nDoors open half an hour early. Take the east lifts to floor 14. Step-free throughout.',
    schedule: { daysAhead: 1, time: '20:00', hours: 3 },
    venueName: 'The Loop Terrace',
    offsetKm: [0.45, 0.3],
    cover: 'skyline',
    capacity: 120,
    ticketTypes: [defineType('Standard', 1800, 100), defineType('Front tables', 3500, 20)],
  },
  {
    title: 'Founders’ Breakfast',
    description:
      'Coffee, pastries and three five-minute stories of things that went wrong. Streamed for those at home.',
    schedule: { daysAhead: 3, time: '08:00', hours: 1.5 },
    mode: 'hybrid',
    joinUrl: 'https://meet.pinfolk.example/founders',
    venueName: 'Canal Works',
    offsetKm: [-0.7, 0.15],
    capacity: 60,
  },
  {
    title: 'Long Table Supper',
    description: 'Five courses, forty strangers and one table. The menu is still being argued over.',
    schedule: { daysAhead: 20, time: '19:00', hours: 3.5 },
    venueName: 'The Glasshouse',
    offsetKm: [-1.6, 0.4],
    capacity: 40,
    ticketTypes: [defineType('A seat at the table', 6500, 40)],
    isDraft: true,
  },
  {
    title: 'Sunrise 5K Run Club',
    description: 'An easy loop by the water at talking pace. Nobody is left behind, and there is coffee afterwards.',
    schedule: { daysAhead: 2, time: '07:00', hours: 1 },
    venueName: 'Harbour Steps',
    offsetKm: [0.65, -0.5],
    residentIndex: 6,
    cover: 'sunrise',
    capacity: 50,
  },
  {
    title: 'Board Games for Strangers',
    description: 'Come alone and we will find you a table. We teach every game, and none takes more than an hour.',
    schedule: { daysAhead: 1, time: '18:30', hours: 3.5 },
    venueName: 'Second Shelf Café',
    offsetKm: [-0.2, -0.65],
    residentIndex: 4,
    capacity: 24,
  },
  {
    title: 'Lantern Night Market',
    description: 'Thirty stalls of dumplings, ceramics and records. Entry is free, and a pass gets you six tastings.',
    schedule: { daysAhead: 5, time: '17:00', hours: 5 },
    venueName: 'Old Freight Yard',
    offsetKm: [-0.5, -2.8],
    residentIndex: 3,
    cover: 'lanterns',
    capacity: 140,
    ticketTypes: [defineType('Entry', 0, 80), defineType('Tasting pass', 2400, 60)],
  },
  {
    title: 'Basement Sessions: House All Night',
    description: 'Two rooms, four local selectors and no phones on the dance floor. Over 21s only, so bring ID.',
    schedule: { daysAhead: 8, time: '22:00', hours: 5 },
    venueName: 'Low End',
    offsetKm: [-2.4, 1.9],
    residentIndex: 10,
    cover: 'music',
    capacity: 150,
    ticketTypes: [defineType('Early bird', 1200, 30), defineType('General', 2000, 120)],
  },
  {
    title: 'Bridges and Towers Walk',
    description: 'Two hours and eleven bridges with an architect who cannot be stopped. Wear warm shoes.',
    schedule: { daysAhead: 4, time: '11:00', hours: 2 },
    venueName: 'North Bridge House',
    offsetKm: [0.3, 1.3],
    residentIndex: 5,
    capacity: 18,
    ticketTypes: [defineType('Walker', 1500, 18)],
  },
  {
    title: 'Spanish Conversation Hour',
    description: 'Small rooms by level, and a new partner every ten minutes. Beginners are very welcome.',
    schedule: { daysAhead: 1, time: '12:00', hours: 1 },
    mode: 'virtual',
    joinUrl: 'https://meet.pinfolk.example/spanish',
    residentIndex: 9,
    capacity: 40,
  },
  {
    title: 'Portfolio Clinic for Designers',
    description: 'Bring one case study and leave with a page of notes from people who hire.',
    schedule: { daysAhead: 6, time: '18:00', hours: 2 },
    mode: 'virtual',
    joinUrl: 'https://meet.pinfolk.example/portfolio',
    residentIndex: 0,
    capacity: 30,
    ticketTypes: [defineType('Watch', 0, 22), defineType('Get reviewed', 1000, 8)],
  },
];
