/**
 * The chats of the demo logins. Each line is `[sender, body]`, and the last `unreadCount` lines stay unread.
 * `minutesAgo` is the age of the last line.
 */
export const CHAT_SCRIPTS = [
  {
    login: 'member',
    residentIndex: 4,
    minutesAgo: 6,
    unreadCount: 2,
    note: 'Are you in the statistics lecture too?',
    lines: [
      ['login', 'Third row, green jacket.'],
      ['resident', 'Thought so!'],
      ['resident', "Coffee after? I missed last week's notes."],
    ],
  },
  {
    login: 'member',
    residentIndex: 5,
    minutesAgo: 190,
    unreadCount: 0,
    note: 'I saw that you design products. Could I pick your brain?',
    lines: [
      ['login', 'Of course. What are you working on?'],
      ['resident', 'Signs for a new footbridge. Everyone keeps getting lost on the model.'],
      ['login', 'I love a wayfinding problem. Thursday at the library?'],
      ['resident', 'Perfect. I will bring the drawings.'],
      ['login', 'See you at the door.'],
    ],
  },
  {
    login: 'member',
    residentIndex: 10,
    minutesAgo: 1600,
    unreadCount: 0,
    lines: [
      ['login', 'Where do you get your film developed?'],
      ['resident', 'A tiny lab by the river. Two days, and they never scratch a negative.'],
    ],
  },
  {
    login: 'organiser',
    residentIndex: 15,
    minutesAgo: 45,
    unreadCount: 1,
    note: 'I play double bass, if you ever need a trio.',
    lines: [
      ['login', 'I might, next month. Do you mind a rooftop?'],
      ['resident', 'Only if there is no lift.'],
    ],
  },
  {
    login: 'promoter',
    residentIndex: 20,
    minutesAgo: 300,
    unreadCount: 1,
    lines: [
      ['login', 'Fancy a game of chess this week?'],
      ['resident', 'Yes, if you promise to lose gracefully.'],
    ],
  },
];

/** The pending requests from residents to the demo logins. */
export const REQUEST_SCRIPTS = [
  { login: 'member', residentIndex: 16, note: 'New in town and looking for study company. Hello!' },
  { login: 'member', residentIndex: 9 },
  { login: 'organiser', residentIndex: 11, note: 'Could I help with your next dinner?' },
  { login: 'staff', residentIndex: 25, note: 'Which wall do you climb at?' },
  { login: 'dater', residentIndex: 30, note: 'I know exactly where the good dumplings are.' },
  { login: 'moderator', residentIndex: 31, note: 'Another bridge person! Which is your favourite?' },
];
