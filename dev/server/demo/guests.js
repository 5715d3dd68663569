/** @type {import('./index.js').Seeder} */
export async function seedGuests(_ctx, _town) {}
