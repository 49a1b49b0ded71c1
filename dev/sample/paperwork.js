export async function seedPaperwork() {}
