import sharp from 'sharp';

const THUMBNAIL_PX = 640;
const MOST_PIXELS = 120_000_000;

export default async function readPicture(path) {
  const picture = sharp(path, { limitInputPixels: MOST_PIXELS, autoOrient: true, failOn: 'error' });
  const { autoOrient: size } = await picture.metadata();
  const thumbnail = await picture
    .resize(THUMBNAIL_PX, THUMBNAIL_PX, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 72, effort: 2 })
    .toBuffer();
  return { width: size.width, height: size.height, thumbnail };
}
