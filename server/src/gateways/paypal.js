export function createPayPal() {}
