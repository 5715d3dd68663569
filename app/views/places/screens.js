export const placesScreens = [];
