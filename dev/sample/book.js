export async function seedBook() {}
