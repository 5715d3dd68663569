export const eventsScreens = [];
