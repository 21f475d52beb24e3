export async function seedLookups() {}
