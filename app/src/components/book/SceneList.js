import { useMarginRunsheet } from '../../hooks/book/useBookSettings.js';
import { useMarksFrom } from '../../hooks/book/useMarks.js';
import { useAnchors } from '../../hooks/scripts/useAnchors.js';
import { useRows } from '../../hooks/useProduction.js';
import { NO_ROWS, rowsBy } from '../../utils/tableViews.js';
import { countOf, dotted } from '../../utils/wording.js';
import { List, Row } from '../kit/index.js';

const ROWS_IN_SIGHT = 6;

function summaryOf(marks) {
  const placed = marks.filter(({ detached }) => !detached);
  const cues = new Set(placed.flatMap(({ cards }) => cards)).size;
  const counted = ['note', 'annotation'].map((kind) => {
    const { length } = placed.filter((mark) => mark.kind === kind);
    return length > 0 && countOf(length, kind);
  });
  return dotted(cues > 0 && countOf(cues, 'cue'), ...counted);
}

/** Every scene with what is marked in it, open at the `page` being read. */
export default function SceneList({ page, onGo }) {
  const pages = useRows('pages');
  const anchorsByPage = rowsBy(useAnchors(), 'pageId');
  const marksFrom = useMarksFrom(useMarginRunsheet()[0]);
  const index = pages.indexOf(page);

  return (
    <List
      data={pages}
      openAt={index < ROWS_IN_SIGHT ? undefined : index}
      renderItem={({ item }) => (
        <Row
          title={item.scene}
          subtitle={summaryOf(marksFrom(anchorsByPage.get(item.id) ?? NO_ROWS))}
          isSelected={item === page}
          aria-current={item === page}
          onPress={() => onGo({ pageId: item.id })}
        />
      )}
    />
  );
}
