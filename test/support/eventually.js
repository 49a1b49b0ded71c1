import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves with the first truthy result of `look`. The limit only ends a test that would hang. */
export async function eventually(look, { withinMs = 90_000 } = {}) {
  const deadline = Date.now() + withinMs;
  for (;;) {
    const found = await look();
    if (found) return found;
    if (Date.now() > deadline) throw new Error(`Never happened: ${look}`);
    await sleep(15);
  }
}
