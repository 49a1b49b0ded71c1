import { cueSheetName, kindOnSheet } from '@wingcall/rules/cues/cueSheet.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import TableProperties from 'lucide-react-native/icons/table-properties';
import { useState } from 'react';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { ALL, useCueFilter } from '../../hooks/cueSheets/useCueFilter.js';
import { useCueFlags } from '../../hooks/cueSheets/useCueFlags.js';
import { useCueLines } from '../../hooks/cueSheets/useCueLines.js';
import { useLiveLine } from '../../hooks/cueSheets/useLiveLine.js';
import { useReveal } from '../../hooks/cueSheets/useReveal.js';
import { useIsCramped, useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useAbilities, useDepartments } from '../../hooks/useProduction.js';
import { countOf, dotted } from '../../utils/wording.js';
import { Button, EmptyState, IconButton, List } from '../kit/index.js';
import CardActions from '../runsheets/CardActions.js';
import CardSheet from '../runsheets/CardSheet.js';
import NothingFound from '../runsheets/NothingFound.js';
import CueListRow from './CueListRow.js';
import CueRowForm from './CueRowForm.js';
import CueSheetBar from './CueSheetBar.js';
import CueTableRow, { CueTableHead } from './CueTableRow.js';
import ExportSheet from './ExportSheet.js';
import ImportButton from './ImportButton.js';

const cardIdOf = (line) => line.card.id;

/**
 * A runsheet's cues in show order: a list on a phone, a table where there is room. It opens at
 * `nearBeatId`, or else where a live show is.
 */
export default function CueSheet({
  runsheet,
  asked,
  onAsk,
  nearBeatId,
  query,
  isAdding,
  onAdd,
  onAddingEnd,
  children,
}) {
  const runsheetId = runsheet.id;
  const navigator = useNavigator();
  const departments = useDepartments();
  const { canEdit } = useAbilities();
  const { isWide } = useLayout();
  const isTable = !useIsCramped() && isWide;
  const { steps, stepByBeatId } = useOutline(runsheetId);
  const choices = useCueFilter(runsheetId, asked);
  const lines = useCueLines(runsheetId, choices.filter, query);
  const flags = useCueFlags(runsheetId);
  const { listRef, liveIndex, placeOf, showLive } = useLiveLine(runsheetId, lines);
  const [open, setOpen] = useState({});
  const [addedId, setAddedId] = useState(null);
  useReveal(
    listRef,
    addedId,
    lines.findIndex(({ card }) => card.id === addedId)
  );

  const { filter } = choices;
  const nearIndex = lines.findIndex(({ index }) => index >= stepByBeatId.get(nearBeatId)?.index);
  const firstIndex = nearIndex < 0 ? liveIndex : nearIndex;
  const handleClose = () => setOpen({});
  const flagged = lines.filter(({ card }) => flags.has(card.id)).length;
  const cut = lines.filter(({ card }) => card.isCut).length;

  /** Widens the filter if it would hide the new cue. */
  function handleAdded(card) {
    const admitting = (field) => (filter[field] === card[field] ? card[field] : ALL);
    onAsk({ department: admitting('department'), type: admitting('type') });
    setAddedId(card.id);
  }

  function renderItem({ item: line, index }) {
    const { card, beat } = line;
    if (isTable && open.sheet === 'edit' && open.card.id === card.id)
      return <CueRowForm key={card.id} card={card} onClose={handleClose} />;
    const Row = isTable ? CueTableRow : CueListRow;
    const show = (sheet) => () => setOpen({ sheet, card, beat });
    const label = `Options for ${cueLabel(card, departments)}`;
    return (
      <Row
        line={line}
        previous={lines[index - 1]}
        flag={flags.get(card.id)}
        place={placeOf(line)}
        onPress={show(canEdit ? 'edit' : 'menu')}
        trailing={<IconButton bare icon={Ellipsis} label={label} onPress={show('menu')} />}
      />
    );
  }

  const whenEmpty = query ? (
    <NothingFound>
      {Boolean(filter.department || filter.type) && (
        <Button
          kind="secondary"
          title="Search all cues"
          onPress={() => onAsk({ department: ALL, type: undefined })}
        />
      )}
    </NothingFound>
  ) : (
    <EmptyState
      icon={TableProperties}
      title="No cues yet"
      message="Every card on this runsheet’s beats is listed here, in show order."
    >
      {canEdit && <Button icon={Plus} title="Add the first cue" onPress={onAdd} />}
      {canEdit && (
        <ImportButton onPress={() => navigator.open(RUNSHEET_ROUTES.import, { runsheetId })} />
      )}
    </EmptyState>
  );

  return (
    <>
      <CueSheetBar
        {...choices}
        summary={dotted(
          countOf(lines.length - cut, 'cue'),
          cut > 0 && `${cut} cut`,
          flagged > 0 && `${countOf(flagged, 'number')} to check`
        )}
        onAsk={onAsk}
        onShowLive={liveIndex === undefined ? undefined : showLive}
        onExport={() => setOpen({ sheet: 'export' })}
      >
        {children}
      </CueSheetBar>
      {isTable && lines.length > 0 && <CueTableHead />}
      <List
        key={`${cueSheetName(filter, departments)} ${nearIndex >= 0 && nearBeatId} ${query}`}
        ref={listRef}
        data={lines}
        keyExtractor={cardIdOf}
        openAt={query ? undefined : firstIndex}
        renderItem={renderItem}
        empty={whenEmpty}
        {...(isTable && { ItemSeparatorComponent: null })}
      />
      {open.sheet === 'menu' && (
        <CardActions isOnCueSheet card={open.card} beat={open.beat} onClose={handleClose} />
      )}
      {open.sheet === 'edit' && !isTable && (
        <CardSheet card={open.card} beat={open.beat} onClose={handleClose} />
      )}
      {open.sheet === 'export' && (
        <ExportSheet runsheet={runsheet} asked={asked} onClose={handleClose} />
      )}
      {isAdding && (
        <CardSheet
          onOwnBeat
          beat={steps.at(-1).beat}
          like={kindOnSheet(filter)}
          onAdded={handleAdded}
          onClose={onAddingEnd}
        />
      )}
    </>
  );
}
