/** @type {import('./index.js').Seeder} */
export async function seedSales(_ctx, _town) {}
