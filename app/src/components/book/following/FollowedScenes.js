import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { useMarginWidth, useTextSize } from '../../../hooks/book/useBookSettings.js';
import { useSceneRows } from '../../../hooks/book/useSceneRows.js';
import { useDeskWidth } from '../../../hooks/show/useDeskWidth.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useRows } from '../../../hooks/useProduction.js';
import { Button, Header, Text } from '../../kit/index.js';
import ScriptBlock from '../ScriptBlock.js';
import ScriptList from '../ScriptList.js';
import FollowedMarks from './FollowedMarks.js';

const MARGIN_WIDTH = 116;
const DEPTH = { now: 0.2, ahead: 0.6 };

/** Whether a place may be off these rows, of which the last is cut short. Moved scenes put one above. */
function isOutside({ page, endOffset }, top, bottom) {
  const below = page.order - bottom.page.order || endOffset - bottom.block.startOffset;
  const above = top.page.order - page.order || top.block.startOffset - endOffset;
  return below > 0 || above > 0;
}

/** The pages from `first` to `last` as one run of text, open at `place`, with `coming` in reach. */
export default memo(function FollowedScenes({
  runsheetId,
  first,
  last,
  place,
  coming,
  lineOf,
  canSkip,
}) {
  const allPages = useRows('pages');
  const pages = useMemo(() => allPages.slice(first, last + 1), [allPages, first, last]);
  const rows = useSceneRows(pages, runsheetId);
  const { isWide, isShort } = useLayout();
  const [textSize] = useTextSize();
  const marginWidthOf = useMarginWidth(MARGIN_WIDTH, useDeskWidth() ?? 0);
  const [skippedFrom, setSkippedFrom] = useState(null);
  const [inSight, setInSight] = useState([]);

  const shown = (skippedFrom === place?.id && coming) || place;
  const { pageId, startOffset: offset } = shown ?? {};
  const depth = shown === coming ? DEPTH.ahead : DEPTH.now;
  // Made of plain values, so that somebody's edit elsewhere does not move the page being read.
  const target = useMemo(() => ({ pageId, offset, depth }), [pageId, offset, depth]);
  const { scene } = pages.find((page) => page === inSight[0]?.item.page) ?? pages[0];
  const isOutOfSight =
    coming &&
    shown !== coming &&
    inSight.length > 0 &&
    isOutside(coming, inSight[0].item, inSight.at(-1).item);

  const renderMarks = useCallback(
    (marks) => <FollowedMarks marks={marks} lineOf={lineOf} />,
    [lineOf]
  );
  const renderRow = useCallback(
    ({ item, index }) => (
      <>
        {item.opensScene && index > 0 && (
          <Text role="heading" aria-level={2} variant="heading" tone="title" style={styles.scene}>
            {item.page.scene}
          </Text>
        )}
        <ScriptBlock
          row={item}
          textSize={textSize}
          marginWidth={marginWidthOf(item)}
          renderMarks={renderMarks}
        />
      </>
    ),
    [textSize, marginWidthOf, renderMarks]
  );

  const hasHeader = isWide && !isShort;
  const skipButton = canSkip && isOutOfSight && (
    <Button
      compact
      icon={ArrowDown}
      title="Skip to the cue"
      largestScale={1}
      onPress={() => setSkippedFrom(place.id)}
      style={!hasHeader && styles.skip}
    />
  );

  return (
    <>
      {hasHeader ? (
        <Header title={scene}>{skipButton}</Header>
      ) : (
        <Text variant="label" tone="title" numberOfLines={1} style={styles.label}>
          {scene}
        </Text>
      )}
      <ScriptList
        key={pages[0].id}
        rows={rows}
        target={target}
        onViewableItemsChanged={({ viewableItems }) => setInSight(viewableItems)}
        renderItem={renderRow}
      />
      {!hasHeader && skipButton}
    </>
  );
});

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  scene: { paddingTop: SPACE.xl },
  // Away from the margin, where a second tap could call the cue that the first brought into sight.
  skip: {
    alignSelf: 'flex-start',
    maxWidth: '50%',
    marginLeft: SPACE.md,
    marginVertical: SPACE.sm,
  },
});
