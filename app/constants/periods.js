/** The values of `when` in the lists of tickets and of hosted events. */
export const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];
