import { space, TOUCH } from './theme';

export const TAB_BAR = { height: 64, gap: 12 };

/** The height of a one-row Header, below the status bar. */
export const HEADER_HEIGHT = TOUCH + 2 * space.md;
