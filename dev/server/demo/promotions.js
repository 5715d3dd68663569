/** @type {import('./index.js').Seeder} */
export async function seedPromotions(_ctx, _town) {}
