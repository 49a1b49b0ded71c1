export async function seedCallTimes() {}
