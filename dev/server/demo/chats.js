/** @type {import('./index.js').Seeder} */
export async function seedChats(_ctx, _town) {}
