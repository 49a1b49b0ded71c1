import { filterMarks, marksByBlock, NO_FILTER } from '@wingcall/rules/book/marks.js';
import { charactersIn } from '@wingcall/rules/book/setScene.js';
import { useMemo } from 'react';
import { blocksOf } from '../../utils/book/sceneBlocks.js';
import { NO_ROWS, rowsBy } from '../../utils/tableViews.js';
import { useAnchors } from '../scripts/useAnchors.js';
import { useTable } from '../useProduction.js';
import { useMyCharacters } from './useBookSettings.js';
import { useMarksFrom } from './useMarks.js';

/** A row for each block: `{ id, page, block, opensScene, isMine, covering, starting }`. */
export function useSceneRows(pages, runsheetId, filter = NO_FILTER) {
  const anchorsByPage = rowsBy(useAnchors(), 'pageId');
  const [characters] = useMyCharacters();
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
          isMine: charactersIn(block.speaker).some((name) => characters.includes(name)),
          ...spread[index],
        }));
      }),
    [pages, anchorsByPage, marksFrom, filter, members, characters]
  );
}
