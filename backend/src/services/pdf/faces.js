import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

// DejaVu has Latin, Greek, Cyrillic and music signs. Its upright sans adds Hebrew.
const FONTS = {
  sans: { file: 'DejaVuSansCondensed' },
  bold: { file: 'DejaVuSansCondensed-Bold', isBold: true },
  italic: { file: 'DejaVuSansCondensed-Oblique', isItalic: true },
  boldItalic: { file: 'DejaVuSansCondensed-BoldOblique', isBold: true, isItalic: true },
  serif: { file: 'DejaVuSerifCondensed' },
  serifItalic: { file: 'DejaVuSerifCondensed-Italic', isItalic: true },
};
const NOTO_SCRIPTS = [
  ...['devanagari', 'bengali', 'ethiopic', 'gujarati', 'gurmukhi', 'kannada', 'khmer'],
  ...['malayalam', 'myanmar', 'oriya', 'sinhala', 'tamil', 'telugu', 'thai'],
];
const NOTO = ['emoji', ...NOTO_SCRIPTS.map((script) => `sans-${script}`)];
const NOTO_HAN = ['sans-sc', 'sans-tc', 'sans-jp', 'sans-kr'];

function remembered(make) {
  const made = new Map();
  return (...keys) => {
    const key = keys.join(' ');
    if (!made.has(key)) made.set(key, make(...keys));
    return made.get(key);
  };
}

/** A face is a fontkit `typeface`, and whether it has to be thickened or slanted to suit a font. */
export const ownFace = remembered((font) => ({
  typeface: openSync(require.resolve(`dejavu-fonts-ttf/ttf/${FONTS[font].file}.ttf`)),
}));

const openSlice = remembered((file) => openSync(require.resolve(file)).getVariation({ wght: 400 }));

const borrowedFace = remembered((font, file) => ({
  typeface: file ? openSlice(file) : ownFace('sans').typeface,
  isThickened: FONTS[font].isBold,
  isSlanted: FONTS[font].isItalic,
}));

/** A Noto family comes in slices of a few hundred characters, so little of it is ever opened. */
const slicesOf = remembered((family) => {
  const folder = `@fontsource-variable/noto-${family}`;
  return Object.entries(require(`${folder}/unicode.json`)).map(([name, ranges]) => ({
    file: `${folder}/files/noto-${family}-${name.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    characters: new RegExp(`^[${ranges.replace(/(?:U\+)?(\w+),?/g, '\\u{$1}')}]`, 'u'),
  }));
});

function* notoFaces(families, letter, font) {
  for (const family of families) {
    for (const { file, characters } of slicesOf(family))
      if (characters.test(letter)) yield borrowedFace(font, file);
  }
}

function* facesToTry(letter, font, han) {
  // DejaVu lacks some Urdu letters, and letters from two faces do not join.
  if (/\p{scx=Arabic}/u.test(letter)) yield* notoFaces(['sans-arabic'], letter, font);
  yield ownFace(font);
  yield borrowedFace(font);
  yield* notoFaces([...NOTO, han, ...NOTO_HAN], letter, font);
}

/** Chinese, Japanese and Korean share characters but shape them differently. Their neighbours tell. */
export function hanFamilyOf(text) {
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text)) return 'sans-jp';
  return /\p{sc=Hangul}/u.test(text) ? 'sans-kr' : 'sans-sc';
}

/** The first face that has all of a letter with its marks, or else the first that has its base. */
export const faceFor = remembered((letter, font, han) => {
  const codes = [...letter.replace(/\p{DI}/gu, '')].map((character) => character.codePointAt(0));
  let partial;
  for (const face of facesToTry(letter, font, han)) {
    const has = (code) => face.typeface.hasGlyphForCodePoint(code);
    if (codes.every(has)) return face;
    if (has(codes[0])) partial ??= face;
  }
  return partial ?? ownFace(font);
});
