import { overlaps } from '@wingcall/rules/book/runs.js';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCRIPT_ROUTES } from '../../constants/routes/scripts.js';
import {
  useMarginRunsheet,
  useMarginWidth,
  useMarkFilter,
  useTextSize,
} from '../../hooks/book/useBookSettings.js';
import { useSceneRows } from '../../hooks/book/useSceneRows.js';
import { useWordPointer } from '../../hooks/book/useWordPointer';
import { useIsCramped, useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities } from '../../hooks/useProduction.js';
import { Button, EmptyState } from '../kit/index.js';
import MarginButton from './MarginButton.js';
import SceneOpening from './SceneOpening.js';
import ScriptBlock from './ScriptBlock.js';
import ScriptList from './ScriptList.js';

const MARGINS = { phone: { width: 104, bodyLines: 2 }, wide: { width: 190, bodyLines: 3 } };

/** A scene to read and select from. `found` is the mark that a link or a search led to. */
export default function SceneText({
  page,
  target,
  found,
  selection,
  isPlacing,
  onOpenMarks,
  onReach,
}) {
  const navigator = useNavigator();
  const { canEdit } = useAbilities();
  const { isWide } = useLayout();
  const margin = MARGINS[isWide ? 'wide' : 'phone'];
  const marginWidthOf = useMarginWidth(margin.width);
  const bodyLines = useIsCramped() && !isWide ? 0 : margin.bodyLines;
  const [runsheetId] = useMarginRunsheet();
  const [filter] = useMarkFilter();
  const [textSize] = useTextSize();
  const pages = useMemo(() => [page], [page]);
  const rows = useSceneRows(pages, runsheetId, filter);
  const isPicking = selection.isPicking || isPlacing;
  const highlight = isPicking ? !selection.range?.isPainted && selection.range : found;

  const handleTap = useCallback(
    (offset) => {
      const point = { startOffset: offset, endOffset: offset + 1 };
      const row = rows.find(({ block }) => overlaps(block, point));
      const marks = row?.covering.filter((mark) => overlaps(mark, point)) ?? [];
      if (marks.length > 0 && !isPicking) onOpenMarks(marks);
      else selection.tap(offset);
    },
    [rows, isPicking, onOpenMarks, selection]
  );
  const { surfaceProps, presses } = useWordPointer({
    isPicking,
    onStart: selection.start,
    onTap: handleTap,
    onStretch: selection.stretch,
  });
  const renderMarks = useCallback(
    (marks) => <MarginButton marks={marks} bodyLines={bodyLines} onPress={onOpenMarks} />,
    [bodyLines, onOpenMarks]
  );

  function handleSight({ viewableItems: [top] }) {
    if (top) onReach(top.item.block.startOffset);
  }

  return (
    <View style={styles.surface} {...surfaceProps}>
      <ScriptList
        rows={rows}
        target={target}
        onViewableItemsChanged={handleSight}
        ListHeaderComponent={<SceneOpening page={page} />}
        renderItem={({ item }) => (
          <ScriptBlock
            row={item}
            highlight={highlight && overlaps(highlight, item.block) ? highlight : null}
            textSize={textSize}
            marginWidth={marginWidthOf(item)}
            presses={presses}
            renderMarks={renderMarks}
          />
        )}
        empty={
          <EmptyState icon={FileText} title="This scene has no words yet">
            {canEdit && (
              <Button
                title="Edit this scene"
                onPress={() => navigator.open(SCRIPT_ROUTES.scene, { pageId: page.id })}
              />
            )}
          </EmptyState>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
