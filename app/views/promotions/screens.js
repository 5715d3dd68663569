export const promotionsScreens = [];
