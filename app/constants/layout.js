export const TAB_BAR = { height: 64, gap: 12 };
