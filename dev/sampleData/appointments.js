export async function seedAppointments() {}
