import { fileURLToPath } from 'node:url';
import { startRelease } from './startRelease.js';

await startRelease({ webRoot: fileURLToPath(new URL('../../app/dist', import.meta.url)) });
