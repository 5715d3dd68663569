/** @type {import('./index.js').Seeder} */
export async function seedReports(_ctx, _town) {}
