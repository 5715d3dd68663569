/** @type {import('./index.js').Seeder} */
export async function seedPresence(_ctx, _town) {}
