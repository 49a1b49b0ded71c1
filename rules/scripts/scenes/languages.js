/**
 * How scripts name their parts, in lower case and without accents. Each entry is a pattern.
 * `numbers` counts from one, and each of its entries covers the cardinal and the ordinal.
 */
const LANGUAGES = {
  english: {
    act: 'act',
    part: 'part',
    scene: 'scene',
    prologue: 'prologue|prolog|induction',
    epilogue: 'epilogue|epilog',
    castList: '(?:cast of |the )?characters|cast|(?:the )?persons(?: of the play)?',
    contents: '(?:table of )?contents',
    curtain: 'curtain',
    end: 'the end|end|ends|end of (?:the )?(?:play|opera|show|musical)',
    link: 'in|of|from|the|and|until|during|before|after',
    numbers: `one|first two|second three|third four(?:th)? five|fifth six(?:th)? seven(?:th)? eighth?
      nine|ninth ten(?:th)? eleven(?:th)? twelve|twelfth thirteen(?:th)? fourteen(?:th)?
      fifteen(?:th)? sixteen(?:th)? seventeen(?:th)? eighteen(?:th)? nineteen(?:th)? twenty|twentieth`,
    last: 'last|final',
  },
  french: {
    act: 'acte',
    part: 'partie',
    scene: 'scene|tableau',
    castList: 'personnages|acteurs',
    contents: 'table des matieres|sommaire',
    curtain: 'rideau',
    end: 'fin',
    link: 'au|du|de|la|le',
    numbers: `une?|premiere?|unique deux(?:ieme)?|seconde trois(?:ieme)? quatre|quatrieme
      cinq(?:uieme)? sixieme sept(?:ieme)? huit(?:ieme)? neuf|neuvieme dix(?:ieme)? onz(?:e|ieme)
      douz(?:e|ieme) treiz(?:e|ieme) quatorz(?:e|ieme) quinz(?:e|ieme) seiz(?:e|ieme)`,
    last: 'derniere?',
  },
  german: {
    act: 'akt|aufzug',
    part: 'teil',
    scene: 'szene|auftritt|bild',
    prologue: 'vorspiel',
    epilogue: 'nachspiel',
    castList: 'personen',
    contents: 'inhalt|inhaltsverzeichnis',
    curtain: 'vorhang',
    end: 'ende',
    link: 'im|vom|zum|dem|der',
    numbers: `eins|erste[rs]? zwei(?:te[rs]?)? drei|dritte[rs]? vier(?:te[rs]?)? funf(?:te[rs]?)?
      sechste[rs]? sieb(?:en)?te[rs]? achte[rs]? neunte[rs]? zehnte[rs]? ei?lfte[rs]? zwolfte[rs]?
      dreizehnte[rs]? vierzehnte[rs]? funfzehnte[rs]? sechzehnte[rs]? siebzehnte[rs]?
      achtzehnte[rs]? neunzehnte[rs]? zwanzigste[rs]?`,
    last: 'letzte[rs]?',
  },
  italian: {
    act: 'atto',
    part: 'parte',
    scene: 'scena|quadro',
    prologue: 'prologo',
    epilogue: 'epilogo',
    castList: 'personaggi',
    contents: 'indice',
    curtain: 'sipario',
    end: 'fine',
    link: 'nel|nella|della',
    numbers: `uno|prim[oa]|unic[oa] second[oa] terz[oa] quart[oa] quint[oa] sest[oa] settim[oa]
      ottav[oa] non[oa] decim[oa] undicesim[oa] dodicesim[oa] tredicesim[oa] quattordicesim[oa]
      quindicesim[oa] sedicesim[oa] diciassettesim[oa] diciottesim[oa] diciannovesim[oa] ventesim[oa]`,
    last: 'ultim[oa]',
  },
  spanish: {
    act: 'acto|jornada',
    scene: 'escena|cuadro',
    castList: 'personajes|personas|reparto',
    curtain: 'telon',
    link: 'el|del|en',
    numbers: `primer[oa]? dos|segund[oa] tres|tercer[oa]? cuart[oa] cinco sext[oa] septim[oa] octav[oa]
      noven[oa] diez undecim[oa] duodecim[oa]`,
  },
  latin: {
    act: 'actus',
    scene: 'sc[ao]ena',
    prologue: 'prologus',
    epilogue: 'epilogus',
    castList: '(?:dramatis )?personae',
    end: 'finis',
    numbers: 'primus secund(?:us|a) terti(?:us|a) quartus quintus',
  },
};

const entriesOf = (part) => Object.values(LANGUAGES).flatMap((language) => language[part] ?? []);

/** A pattern for the words of these parts in any language. */
export const wordsFor = (...parts) => `(?:${parts.flatMap(entriesOf).join('|')})`;

const NUMBER_WORDS = entriesOf('numbers').flatMap((list) =>
  list
    .split(/\s+/)
    .map((pattern, index) => ({ pattern, whole: new RegExp(`^(?:${pattern})$`), value: index + 1 }))
);
const NUMBER_WORD = `(?:${NUMBER_WORDS.map(({ pattern }) => pattern).join('|')})`;
const TENS = { twenty: 20, thirty: 30, forty: 40 };
const ROMAN_DIGITS = { i: 1, v: 5, x: 10, l: 50 };
const LAST = 9_999;

export const NUMBER = `(?:${[
  '\\d{1,4}(?:st|nd|rd|th|er|re|eme|[a-z°])?',
  `(?:${Object.keys(TENS).join('|')})[- ]${NUMBER_WORD}`,
  ...Object.keys(TENS),
  NUMBER_WORD,
  wordsFor('last'),
  '[ivxl]{1,8}',
].join('|')})(?![\\p{L}\\p{N}'’])`;

/** A number that can stand before its noun, as in "Second act" or "2. Akt", unlike "one act". */
export const ORDINAL = `(?!(?:\\d+|[ivxl]+|one|two|three|four|five|une?|uno) )${NUMBER}`;

/** The value of something that `NUMBER` matched. */
export function valueOf(number) {
  if (/^\d/.test(number)) return parseInt(number, 10);
  if (/^[ivxl]+$/.test(number)) {
    const digits = [...number].map((digit) => ROMAN_DIGITS[digit]);
    return digits.reduce((sum, digit, at) => sum + (digit < digits[at + 1] ? -digit : digit), 0);
  }
  const wordValue = (word) =>
    TENS[word] ?? NUMBER_WORDS.find(({ whole }) => whole.test(word))?.value ?? LAST;
  return number.split(/[- ]/).reduce((sum, word) => sum + wordValue(word), 0);
}
