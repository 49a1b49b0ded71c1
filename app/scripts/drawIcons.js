// Draws every icon from assets/mark.svg. Run it after changing the mark, and commit the results.
import path from 'node:path';
import sharp from 'sharp';

const inApp = (file) => path.join(import.meta.dirname, '..', file);

const SQUARE = 0;
const ROUNDED = 0.225;

// `scale` is the mark's share of the side. Android and maskable icons are cropped to a circle.
const ICONS = {
  'assets/icon.png': { size: 1024, scale: 0.86, corners: SQUARE },
  'assets/adaptive-background.png': { size: 432, scale: 0, corners: SQUARE },
  'assets/adaptive-foreground.png': { size: 432, scale: 0.58 },
  'assets/adaptive-monochrome.png': { size: 432, scale: 0.58, isWhite: true },
  'assets/notification.png': { size: 96, scale: 1, isWhite: true },
  'assets/splash.png': { size: 640, scale: 1 },
  'assets/logo.png': { size: 312, scale: 0.86, corners: ROUNDED },
  'public/favicon.png': { size: 64, scale: 1, corners: ROUNDED },
  'public/apple-touch-icon.png': { size: 180, scale: 0.86, corners: SQUARE },
  'public/icon-192.png': { size: 192, scale: 0.86, corners: ROUNDED },
  'public/icon-512.png': { size: 512, scale: 0.76, corners: SQUARE },
};

const ground = (size, corners) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <linearGradient id="night" x1="1" y1="0" x2="0" y2="1">
      <stop stop-color="#4b00b8" /><stop offset="1" stop-color="#0a0e17" />
    </linearGradient>
    ${corners === undefined ? '' : `<rect width="100%" height="100%" rx="${size * corners}" fill="url(#night)" />`}
  </svg>`);

function drawMark(size, isWhite) {
  const mark = sharp(inApp('assets/mark.svg')).resize(Math.round(size));
  return (isWhite ? mark.linear(0, 255) : mark).toBuffer();
}

for (const [file, { size, scale, corners, isWhite }] of Object.entries(ICONS)) {
  const layers = scale ? [{ input: await drawMark(size * scale, isWhite) }] : [];
  const icon = sharp(ground(size, corners)).composite(layers);
  // The App Store refuses an icon that has an alpha channel.
  if (corners === SQUARE) icon.removeAlpha();
  await icon.png({ compressionLevel: 9 }).toFile(inApp(file));
}
