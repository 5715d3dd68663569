export const ticketsScreens = [];
