export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const corner = { sm: 10, md: 16, lg: 22, xl: 28, pill: 999 };

/** The smallest thing that a thumb can be asked to hit. */
export const TOUCH = 44;

/** Colours that mean the same by day and by night. */
export const fixed = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#0E1116',
  event: '#7A3BEF',
  amber: '#FFB020',
  onAmber: '#2B1A00',
  green: '#0B7A45',
  red: '#C62839',
  here: '#2F7DF6',
  hereHalo: 'rgba(47, 125, 246, 0.2)',
  pinShadow: 'rgba(4, 6, 12, 0.35)',
  scrim: 'rgba(4, 6, 12, 0.55)',
};

/** The largest factor by which the system's text size setting enlarges text. */
export const MAX_FONT_SCALE = 2;

export const typeScale = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 21, lineHeight: 27, fontWeight: '800', letterSpacing: -0.4 },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '700', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  control: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
};

export const day = {
  isNight: false,
  colors: {
    background: '#EEF1F4',
    card: '#FFFFFF',
    well: '#EEF1F4',
    line: '#DDE2E8',
    track: '#8A94A3',
    text: '#0E1116',
    muted: '#3D4552',
    faint: '#5B6573',
    accent: '#00C2CB',
    onAccent: '#04262B',
    accentText: '#00727D',
    accentSoft: '#D6F5F7',
    danger: '#B82233',
    dangerSoft: '#FCE6E8',
    success: '#0A6E3E',
    successSoft: '#DDF3E7',
    warning: '#7A4B00',
    warningSoft: '#FFF0D1',
  },
  sky: ['#4C97D9', '#B7DCEF', '#F3E3C4'],
  map: { land: '#E8ECEF', water: '#AFDAF2', park: '#CDE8C6', road: '#FFFFFF', label: '#6B7583', radius: '#00C2CB1A' },
  /** A card's surface: a soft shadow by day, a hairline by night. `floating` is the same over a map or a list. */
  raised: { backgroundColor: '#FFFFFF', boxShadow: '0 4px 16px rgba(14, 17, 22, 0.08)' },
  floating: { backgroundColor: '#FFFFFF', boxShadow: '0 6px 20px rgba(14, 17, 22, 0.18)' },
};

export const night = {
  isNight: true,
  colors: {
    background: '#08080D',
    card: '#17171F',
    well: '#0C0C12',
    line: '#2B2B37',
    track: '#666A7A',
    text: '#FFFFFF',
    muted: '#CFD1DA',
    faint: '#A3A7B5',
    accent: '#FF3DAD',
    onAccent: '#1A0512',
    accentText: '#FF7AC6',
    accentSoft: '#3A1530',
    danger: '#FF8A94',
    dangerSoft: '#3B151B',
    success: '#5FD99B',
    successSoft: '#0F2F20',
    warning: '#FFC65C',
    warningSoft: '#35270A',
  },
  sky: ['#0B1026', '#1B2735'],
  map: { land: '#12121B', water: '#0F2340', park: '#14261E', road: '#2A2A3A', label: '#8A8FA3', radius: '#FF3DAD14' },
  raised: { backgroundColor: '#17171F', boxShadow: '0 0 0 1px #2B2B37' },
  floating: { backgroundColor: '#17171F', boxShadow: '0 0 0 1px #2B2B37, 0 6px 20px rgba(0, 0, 0, 0.5)' },
};

/** The theme colours of a tag, a notice or an icon tile: its `tone` on its `fill`. */
export const MOODS = {
  accent: { tone: 'accentText', fill: 'accentSoft' },
  neutral: { tone: 'muted', fill: 'line' },
  success: { tone: 'success', fill: 'successSoft' },
  warning: { tone: 'warning', fill: 'warningSoft' },
  danger: { tone: 'danger', fill: 'dangerSoft' },
};

export const AVATAR_COLOURS = ['#4F74F5', '#1B9E67', '#E2622B', '#9B51E0', '#D6407F', '#1593A5', '#B27A0A', '#5B6B86'];

/** The fallback covers of events. White text keeps a contrast of 4.5 over the first two stops of each gradient. */
export const EVENT_COVERS = [
  { gradient: ['#3B2A8F', '#7A3BEF', '#F4799F'], sun: '#FFD9A0' },
  { gradient: ['#14306B', '#2563C9', '#4FD1D9'], sun: '#E6FBFF' },
  { gradient: ['#5A1846', '#C2305B', '#FF9A5A'], sun: '#FFE7A8' },
  { gradient: ['#0B3B45', '#0D7A6B', '#A5D76E'], sun: '#FFF3B8' },
  { gradient: ['#1B1F4B', '#5646C8', '#5FB2F2'], sun: '#FFD1E8' },
];

/** Top to bottom, behind white text on a photo. */
export const PHOTO_SHADE = ['rgba(8, 4, 20, 0)', 'rgba(8, 4, 20, 0.82)', 'rgba(8, 4, 20, 0.96)'];

export const LIKE_GRADIENT = ['#FF3DAD', '#7A3BEF'];
