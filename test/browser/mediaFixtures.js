import { button } from './fixtures.js';

/** Presses a button that opens the browser's file chooser, and gives it `{ name: bytes }`. */
export async function chooseFiles(page, name, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([fileName, bytes]) => ({
      name: fileName,
      mimeType: '',
      buffer: Buffer.from(bytes),
    }))
  );
}

/** The ids of the files that this browser holds offline copies of, whole or not. */
export const copiesOn = (page) =>
  page.evaluate(async () =>
    (await caches.keys())
      .filter((name) => name.startsWith('offline.'))
      .map((name) => name.split('.')[2])
  );
