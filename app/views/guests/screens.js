export const guestsScreens = [];
