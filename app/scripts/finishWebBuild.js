// Adds the service worker that opens the app offline, and compressed copies for the server to send.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { generateSW } from 'workbox-build';

const dist = path.join(import.meta.dirname, '../dist');

await generateSW({
  swDest: path.join(dist, 'service-worker.js'),
  globDirectory: dist,
  globPatterns: ['**/*.{html,js,css,png,ico,svg,ttf,webmanifest}'],
  globIgnores: [],
  // Fingerprinted files come from the browser's cache, so a first visit downloads them once.
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
  clientsClaim: true,
  skipWaiting: true,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [/^\/(\?|$)/, /^\/(p|account|join|new|approve)(\/|\?|$)/],
});

for (const name of await readdir(dist, { recursive: true })) {
  if (!name.endsWith('.js')) continue;
  const file = path.join(dist, name);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, brotliCompressSync(await readFile(file), { params }));
}
