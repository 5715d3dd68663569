/** @type {import('./index.js').Seeder} */
export async function seedPlaces(_ctx, _town) {}
