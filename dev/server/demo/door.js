/** @type {import('./index.js').Seeder} */
export async function seedDoor(_ctx, _town) {}
