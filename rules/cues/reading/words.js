import { CARD_TYPES, splitLabel, usualType } from '../../runsheets/cardTypes.js';
import { fold } from '../../runsheets/search.js';

/** "CUE_No." and "cueNo" are both "cue no". */
export const plainWords = (text) =>
  fold(text.slice(0, 200).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/#|№|n[°º]/g, ' no ')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

const TYPE_WORDS = {
  light: 'light lights lighting lxq elx electrics licht lumiere lumieres luz luces luci',
  sound: 'sound sounds audio sd ton son sonido geluid',
  video: 'video vx vt projection projections proj screens',
  blocking: 'blocking',
  preset: 'preset presets prop props',
};

// Crafts that a small company folds into a larger department.
const CRAFT_WORDS = {
  light: 'spot spots followspot',
  sound: 'mic mics playback',
  blocking: 'fly flys flies rail deck automation',
};

const TYPE_BY_WORD = new Map(
  Object.entries(CARD_TYPES).flatMap(([type, { labels }]) =>
    [...labels, ...TYPE_WORDS[type].split(' '), ...(CRAFT_WORDS[type]?.split(' ') ?? [])].map(
      (word) => [word, type]
    )
  )
);

/** Ways to find a kind of cue, `{ department, type }`, in a sheet's words. Each may find none. */
export function createKindFinder(departments) {
  const own = new Map(
    ['prefix', 'key', 'name'].flatMap((field) =>
      departments.map((department) => [plainWords(department[field]), department.key])
    )
  );
  own.delete('');

  function named(name) {
    const words = plainWords(name);
    const type = TYPE_BY_WORD.get(words.replaceAll(' ', ''));
    const department = own.get(words) ?? CARD_TYPES[type]?.department;
    return department && { department, type: type ?? usualType(department) };
  }

  return {
    named,
    ofNumber: (cueNumber) => named(splitLabel(cueNumber).label),

    /** The one designer's department that a title such as "Hamlet sound plot" mentions. */
    inTitle(title) {
      const kinds = plainWords(title)
        .split(/[ \d]+/)
        .filter((word) => word.length > 3 || /[xq]/.test(word) || word === 'fly')
        .filter((word) => !['stage', 'cast', 'band'].includes(word))
        .flatMap((word) => named(word) ?? []);
      return new Set(kinds.map(({ department }) => department)).size === 1 ? kinds[0] : undefined;
    },
  };
}

const NUMBER = '(?:no|nos|nr|num|number|numbers|id|ref)';

/** The first pattern that matches a whole heading gives its role. */
const HEADINGS = Object.entries({
  beatNumber: `(beat|item|step|seq|sequence|order|row) ${NUMBER}|step|seq|order|row`,
  cueNumber: `(cue|q|qlab)s? ?${NUMBER}?|no|nr|num|number|numero|nummer|memory|mem|stimmung|top|(no|numero) (de )?(cue|top|effet)`,
  beatTitle: 'beat( title| name)?|moment|segment|item|event|song|musical number|routine',
  trigger:
    '(cue|go|call|called|take) (line|point|word|on|at|when)s?|triggers?( .*)?|trig( type)?|line( .*)?|when|on|go|call|placement|visual( cue)?|dialogue|stichwort|einsatz|replique|repere|pie|battuta',
  page: `(script |score )?(page|pg|p|pp)( ${NUMBER})?|seite|pagina`,
  act: `(act|acte|akt|acto|atto)( ${NUMBER})?`,
  scene: `(act )?(scene|sc)( ${NUMBER}| name| title| text| song)?|section|szene|escena|scena`,
  minutes: '(duration |length |time |dur )?(in )?(mins?|minutes)',
  duration:
    '(beat )?(duration|dur|length|run ?time|running time|dauer|duree|duracion|durata)( .*)?',
  department: '(department|dept|dep|discipline|abteilung|departement|departamento)s?',
  type: '(cue |card |q )?(type|kind|category)',
  followOn: '(auto ?)?follow( ?on)?|f o|af|auto',
  cut: 'cut|omit|omitted|skip',
  interval: 'interval|intermission',
  text: `((cue|q|effect|sound|lighting|lx|video) )?(description|desc|text|name|title|label|action|effect|look|state|content)s?( .*)?|what( .*)?|function \\d+ name|beschreibung|bezeichnung|descripcion|descrizione|omschrijving|effet|efecto`,
  detail:
    '(cue |q )?(notes?|comments?|details?|remarks?|info|purpose|bemerkung(en)?|notas|remarques?)|(fade|up|down|in|out)( (in|out|up|down|time|fade))?( s| secs?)?|time( s| secs?)?|timecode|count|zeit|temps|tiempo|delay|level|volume|file( ?name)?|track|speakers?|bar|measure|who|character|pick ?up|(colou?r )?frames?|location|position|where|size|iris',
}).map(([role, source]) => [role, new RegExp(`^(?:${source})$`)]);

const DEPARTMENT_HEADING = new RegExp(`^(.*?)(?: (?:cue|q)s?)?(?: ${NUMBER})?( notes?)?$`);

/** `{ role }`, or `{ kind, isNotes }` for a heading like "LX cue" or "Video notes", or nothing. */
export function readHeading(heading, kinds) {
  const words = plainWords(heading);
  if (words.split(' ').length > 4) return undefined;
  const [, name, notes] = DEPARTMENT_HEADING.exec(words);
  const kind = kinds.named(name);
  if (kind) return { kind, isNotes: Boolean(notes) };
  const role = HEADINGS.find(([, pattern]) => pattern.test(words))?.[0];
  return role && { role };
}

/** "12", "10.10", "12A", "LX 4", "LFX24-ON", "2/L4/d1.2" or "AA". */
export const looksLikeNumber = (cell) =>
  /^([a-z]{0,4}|[A-Z]{1,4}[ .-]|[A-Z][a-z]{0,2} )\d+([.,]\d+)*[a-z]{0,2}([/-][\w.]+)*$/i.test(cell)
    ? !/^(act|sc|mic|no|bar)\b/i.test(cell)
    : /^([A-Z])\1{0,2}$/.test(cell);
