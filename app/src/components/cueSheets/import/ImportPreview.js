import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../../constants/tokens.js';
import { useImportChoices } from '../../../hooks/cueSheets/useImportChoices.js';
import { useAction } from '../../../hooks/useAction.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useOutline } from '../../../hooks/useOutline.js';
import { useProductionApi } from '../../../hooks/useProduction.js';
import { useFeedback, useIsOffline } from '../../../hooks/useStore.js';
import { countOf, NEEDS_CONNECTION } from '../../../utils/wording.js';
import { Button, Segments, Skeleton, Stack, TwoPane } from '../../kit/index.js';
import DifferenceList from './DifferenceList.js';
import MappingForm from './MappingForm.js';
import ReadRows from './ReadRows.js';

const IMPORT_WITHIN_MS = 120_000;

/** How a file was read, its mapping to correct, and its differences from the runsheet to choose. */
export default function ImportPreview({ runsheetId, reader, onImported }) {
  const { file, reading, mapping, problem, progress, read } = reader;
  const api = useProductionApi();
  const isOffline = useIsOffline();
  const { isWide } = useLayout();
  const { say } = useFeedback();
  const isMerge = useOutline(runsheetId).steps.length > 0;
  const choices = useImportChoices(runsheetId, reading);
  const [asked, setAsked] = useState('rows');

  const tabs = [
    { value: 'rows', label: 'Rows' },
    !isWide && { value: 'columns', label: 'Columns' },
    isMerge && { value: 'changes', label: 'Changes' },
  ].filter(Boolean);
  const tab = tabs.some(({ value }) => value === asked) ? asked : 'rows';
  const work = isMerge ? countOf(choices.count, 'change') : countOf(reading.cues.length, 'cue');

  const [apply, isApplying] = useAction(async () => {
    await api.post(`/runsheets/${runsheetId}/import`, choices.plan(), {
      timeoutMs: IMPORT_WITHIN_MS,
    });
    say(`${isMerge ? 'Applied' : 'Imported'} ${work}`);
    onImported();
  });

  function mainAction() {
    if (isApplying) return { title: 'Importing', isBusy: true };
    if (progress !== null) return { title: 'Reading again', isBusy: true };
    if (problem) return { title: 'No cues to import', disabled: true };
    if (isMerge && tab !== 'changes')
      return { title: 'Compare with the runsheet', onPress: () => setAsked('changes') };
    if (choices.count === 0)
      return { title: 'Leave it as it is', kind: 'secondary', onPress: onImported };
    if (isOffline) return { title: NEEDS_CONNECTION, disabled: true };
    return { title: `${isMerge ? 'Apply' : 'Import'} ${work}`, onPress: apply };
  }

  const mappingForm = mapping.columns ? (
    <MappingForm reading={reading} mapping={mapping} onChange={(next) => read(file, next)} />
  ) : (
    <Skeleton />
  );
  const main = (
    <>
      {tabs.length > 1 && (
        <Segments options={tabs} value={tab} onChange={setAsked} style={styles.tabs} />
      )}
      <Stack grow>
        {tab === 'columns' && mappingForm}
        {tab === 'changes' && !problem && <DifferenceList choices={choices} />}
        {(tab === 'rows' || (tab === 'changes' && problem)) && (
          <ReadRows reading={reading} problem={problem} />
        )}
      </Stack>
      <Button {...mainAction()} style={[styles.action, isWide && styles.atEnd]} />
    </>
  );
  return <TwoPane detail={main}>{isWide ? mappingForm : main}</TwoPane>;
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACE.md, marginTop: SPACE.gap, marginBottom: SPACE.xs },
  action: { marginHorizontal: SPACE.md, marginTop: SPACE.sm, marginBottom: SPACE.gap },
  atEnd: { alignSelf: 'flex-end', minWidth: SIZE.form / 2 },
});
