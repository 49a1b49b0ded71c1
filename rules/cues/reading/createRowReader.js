import { groupBy } from '../../collections.js';
import { departmentName } from '../../departments.js';
import { LIMITS } from '../../limits.js';
import { usualType } from '../../runsheets/cardTypes.js';
import { TRIGGER_CHARS } from '../../runsheets/resources.js';
import { departmentOfRole } from '../columnRoles.js';
import { shortened } from '../cueSheet.js';
import { unescapeFormula } from '../exportTable.js';
import { cuesInCell, isDitto, isNothing, isYes, readDuration, saysFollowOn } from './cells.js';

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/**
 * Returns `readRow(row)`, to be called from the top down, since a ditto mark repeats the cell above.
 * A reading is `{ cards, warnings, words, ... }` with what the row says about its beat.
 */
export function createRowReader({ names, rows, mapping, isLiteral }, { departments, kinds }) {
  const roles = mapping.columns;
  const columnsOf = groupBy(roles.keys(), (column) => roles[column]);
  const departmentColumns = [...roles.keys()].filter((column) => departmentOfRole(roles[column]));
  const [numberColumn] = columnsOf.get('cueNumber') ?? [];
  const [durationColumn] = columnsOf.get('duration') ?? columnsOf.get('minutes') ?? [];
  const labelled = rows.flatMap(
    ({ cells }) => kinds.ofNumber(cells[numberColumn]?.trim() ?? '') ?? []
  );
  // Where every label agrees, the person's choice of department is the one that counts.
  const mixesLabels = new Set(labelled.map(({ department }) => department)).size > 1;
  const above = [];

  function cellAt({ cells }, column) {
    const cell = unescapeFormula(cells[column] ?? '');
    if (isLiteral) return roles[column] === 'text' ? cell : cell.trim();
    const tidied = cell.replace(/[\t\u00a0]/g, ' ').trim();
    if (isDitto(tidied)) return departmentOfRole(roles[column]) ? '' : (above[column] ?? '');
    above[column] = tidied || above[column];
    return isNothing(tidied) ? '' : tidied;
  }

  function kindOf(value, warnings) {
    const named = value('department');
    const byType = kinds.named(value('type'));
    const exact = departments.find(({ name }) => name === named)?.key;
    const byDepartment = kinds.named(named);
    const kind =
      byDepartment ??
      byType ??
      (mixesLabels ? kinds.ofNumber(value('cueNumber')) : null) ??
      mapping;
    // An export may hold the cards of a department that has since been removed.
    const isKept = isLiteral && named && !byDepartment;
    const department = exact ?? (isKept ? named : kind.department);
    if (named && !exact && !byDepartment && !isKept) {
      const fallback = departmentName(departments, department);
      warnings.push(
        `No department is called “${shortened(named, 40)}”, so this goes to ${fallback}.`
      );
    }
    return { department, type: (byType ?? kind).type };
  }

  function departmentCards(cells, textOf) {
    return departmentColumns.flatMap((column) => {
      const department = departmentOfRole(roles[column]);
      const named = kinds.named(names[column]);
      const type = named?.department === department ? named.type : usualType(department);
      return cuesInCell(cells[column]).map(({ cueNumber, text }) => ({
        ...{ cueNumber, department, type },
        text: textOf(text),
      }));
    });
  }

  return function readRow(row) {
    const cells = roles.map((role, column) => cellAt(row, column));
    const all = (role) => (columnsOf.get(role) ?? []).filter((column) => cells[column]);
    const value = (role) =>
      all(role)
        .map((column) => cells[column])
        .join(' · ');
    const flag = (role) => (columnsOf.has(role) ? isYes(value(role)) : undefined);
    const warnings = [];
    function line(noun, text, max) {
      if (text.length > max) warnings.push(`The ${noun} is shortened to ${max} characters.`);
      return shortened(text, max);
    }
    const counted = (noun, text) =>
      !isLiteral && /^([\d.]+[a-z]?|[IVX]+)$/.test(text) ? `${noun} ${text}` : text;

    const details = all('detail').map((column) => joined([names[column], cells[column]], ': '));
    const words = columnsOf.has('text') ? value('text') : value('beatTitle');
    const textOf = (ownWords) => joined([ownWords || words, details.join(' · ')], '\n');
    const text = textOf();
    const cueNumber = value('cueNumber').replaceAll('\n', ' ');
    const namesOwnCue = numberColumn !== undefined || departmentColumns.length === 0;
    const hasOwnCue = namesOwnCue && (cueNumber || text || (isLiteral && value('type')));
    const marks = {
      isFollowOn: (!isLiteral && saysFollowOn(value('trigger'))) || flag('followOn'),
      isCut: row.struck?.includes(numberColumn ?? all('text')[0]) || flag('cut'),
    };
    const cards = [
      ...(hasOwnCue ? [{ cueNumber, text, ...kindOf(value, warnings) }] : []),
      ...departmentCards(cells, textOf),
    ];

    const { durationSec, warning } = readDuration(cells[durationColumn] ?? '', {
      days: row.days?.[durationColumn],
      inMinutes: roles[durationColumn] === 'minutes',
    });
    if (warning) warnings.push(warning);
    const trigger = joined([counted('p.', value('page')), value('trigger')], ' · ');

    const used = roles.filter((role, at) => role !== 'ignore' && !/^(false)?$/i.test(cells[at]));

    return {
      ...{ words, durationSec, warnings },
      cards: cards.map((card) => ({ ...card, ...marks })),
      beatNumber: value('beatNumber'),
      title: line('beat title', value('beatTitle'), LIMITS.titleChars),
      trigger: line('trigger', trigger, TRIGGER_CHARS),
      act: line('act', counted('Act', value('act')), LIMITS.nameChars),
      scene: line('scene', counted('Scene', value('scene')), LIMITS.nameChars),
      isInterval: flag('interval'),
      continuesCue: !isLiteral && isDitto(row.cells[numberColumn]?.trim() ?? ''),
      only: new Set(used).size === 1 ? { role: used[0], text: value(used[0]) } : undefined,
    };
  };
}
