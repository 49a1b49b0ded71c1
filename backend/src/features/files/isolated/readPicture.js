import sharp from 'sharp';

const THUMBNAIL_PX = 640;
const CLEANED_PX = 2560;
const MOST_PIXELS = 120_000_000;
const KEPT_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

/**
 * A personal picture comes back `cleaned`: drawn afresh from its pixels, since a location can also
 * sit where sharp reports none, as in a TIFF's tags or a PNG's text.
 */
export default async function readPicture({ source, isPersonal }) {
  const open = (animated) =>
    sharp(source, { limitInputPixels: MOST_PIXELS, autoOrient: true, failOn: 'error', animated });
  const within = (px, picture) =>
    picture.resize(px, px, { fit: 'inside', withoutEnlargement: true });

  const { autoOrient: size, format, delay } = await open().metadata();
  const thumbnail = await within(THUMBNAIL_PX, open()).webp({ quality: 72, effort: 2 }).toBuffer();
  if (!isPersonal) return { width: size.width, height: size.height, thumbnail };

  const { data, info } = await within(CLEANED_PX, open(Boolean(delay)))
    .toFormat(KEPT_FORMATS.includes(format) ? format : 'jpeg')
    .toBuffer({ resolveWithObject: true });
  const height = info.pageHeight ?? info.height;
  return { mime: `image/${info.format}`, width: info.width, height, thumbnail, cleaned: data };
}
