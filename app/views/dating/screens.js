export const datingScreens = [];
