export async function seedTrackers() {}
