/** @type {import('./index.js').Seeder} */
export async function seedEvents(_ctx, _town) {}
