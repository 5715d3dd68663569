export const dashboardScreens = [];
