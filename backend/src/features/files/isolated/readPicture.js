import sharp from 'sharp';

const THUMBNAIL_PX = 640;
const CLEANED_PX = 2560;
const MOST_PIXELS = 120_000_000;

/** A personal picture that carries camera data, which may say where it was taken, comes back `cleaned`. */
export default async function readPicture({ source, isPersonal }) {
  const picture = sharp(source, {
    limitInputPixels: MOST_PIXELS,
    autoOrient: true,
    failOn: 'error',
  });
  const within = (px) =>
    picture.clone().resize(px, px, { fit: 'inside', withoutEnlargement: true });
  const { autoOrient: size, exif, xmp, iptc } = await picture.metadata();
  const thumbnail = await within(THUMBNAIL_PX).webp({ quality: 72, effort: 2 }).toBuffer();
  if (!isPersonal || !(exif || xmp || iptc))
    return { width: size.width, height: size.height, thumbnail };

  const { data, info } = await within(CLEANED_PX).toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, thumbnail, cleaned: data };
}
