import { filterMarks, marksByBlock, NO_FILTER } from '@wingcall/rules/book/marks.js';
import { useMemo } from 'react';
import { blocksOf } from '../../utils/book/sceneBlocks.js';
import { NO_ROWS, rowsBy } from '../../utils/tableViews.js';
import { useAnchors } from '../scripts/useAnchors.js';
import { useTable } from '../useProduction.js';
import { useMarksFrom } from './useMarks.js';

/** A row for each block of these pages: `{ id, page, block, opensScene, covering, starting }`. */
export function useSceneRows(pages, runsheetId, filter = NO_FILTER) {
  const anchorsByPage = rowsBy(useAnchors(), 'pageId');
  const members = useTable('members');
  const marksFrom = useMarksFrom(runsheetId);

  return useMemo(
    () =>
      pages.flatMap((page) => {
        const placed = (anchorsByPage.get(page.id) ?? NO_ROWS).filter(({ detached }) => !detached);
        const blocks = blocksOf(page);
        const spread = marksByBlock(blocks, filterMarks(marksFrom(placed), filter, members));
        return blocks.map((block, index) => ({
          id: `${page.id}:${index}`,
          page,
          block,
          opensScene: index === 0,
          ...spread[index],
        }));
      }),
    [pages, anchorsByPage, marksFrom, filter, members]
  );
}
