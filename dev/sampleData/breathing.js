export async function seedBreathingSessions() {}
