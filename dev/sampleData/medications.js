export async function seedMedications() {}
