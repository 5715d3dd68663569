/** @type {import('./index.js').Seeder} */
export async function seedDating(_ctx, _town) {}
