export const doorScreens = [];
