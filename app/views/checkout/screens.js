export const checkoutScreens = [];
