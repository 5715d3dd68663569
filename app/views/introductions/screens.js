export const introductionsScreens = [];
