import { countOf, dotted } from '../../utils/wording.js';

/** What `useNews` gives, on one line. It is empty when there is none. */
export const newsInWords = ({ calls, soon, cancelled, notes, reports }) =>
  dotted(
    calls > 0 && `${countOf(calls, 'call')} to confirm`,
    calls === 0 && soon > 0 && `${countOf(soon, 'call')} in the week ahead`,
    cancelled > 0 && `${countOf(cancelled, 'call')} cancelled`,
    notes > 0 && countOf(notes, 'open note'),
    reports > 0 && `${countOf(reports, 'report')} to read`
  );
