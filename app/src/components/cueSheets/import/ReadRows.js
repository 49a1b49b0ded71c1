import { groupBy } from '@wingcall/rules/collections.js';
import { departmentName } from '@wingcall/rules/departments.js';
import { formatDuration } from '@wingcall/rules/time.js';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { useDepartments } from '../../../hooks/useProduction.js';
import { countOf, dotted } from '../../../utils/wording.js';
import { Banner, Icon, List, Picker, Row, Stack, Text } from '../../kit/index.js';
import CardRow from '../../runsheets/CardRow.js';

/** An entry for each row of the file, in order, with whatever came of it. */
function entriesOf({ beats, cues, skipped, warnings }) {
  const byRow = (items) => groupBy(items, ({ row }) => row);
  const [beatsIn, cuesIn, warningsIn] = [beats, cues, warnings].map(byRow);
  const read = [...new Set([...beatsIn.keys(), ...cuesIn.keys()])].map((row) => ({
    row,
    beat: beatsIn.get(row)?.[0],
    cues: cuesIn.get(row) ?? [],
    warnings: warningsIn.get(row),
  }));
  return [...read, ...skipped].sort((a, b) => a.row - b.row);
}

function Remark({ icon, tone, children }) {
  return (
    <Stack row style={styles.remark}>
      <Icon icon={icon} tone={tone} size={16} />
      <Text grow variant="small" tone={tone}>
        {children}
      </Text>
    </Stack>
  );
}

function ReadRow({ entry: { row, lastRow, reason, beat, cues, warnings = [] } }) {
  const departments = useDepartments();
  if (reason) {
    return (
      <Remark icon={CircleSlash} tone="muted">
        {lastRow ? `Rows ${row} to ${lastRow}` : `Row ${row}`} skipped. {reason}
      </Remark>
    );
  }
  const { durationSec } = cues[0] ?? beat;
  return (
    <Stack gap="xs">
      <Text variant="caption" tone="soft" style={styles.remark}>
        <Text variant="caption" bold>
          Row {row}{' '}
        </Text>
        {dotted(
          !beat && 'on the beat above',
          beat?.act,
          beat?.scene,
          beat?.hasOwnTitle && beat.title,
          durationSec !== null && `lasts ${formatDuration(durationSec)}`,
          beat?.trigger && `trigger: ${beat.trigger}`
        )}
      </Text>
      {cues.map((cue, place) => (
        <CardRow key={place} card={cue} caption={departmentName(departments, cue.department)} />
      ))}
      {cues.length === 0 && (
        <Row
          title={beat.title}
          subtitle={beat.isInterval ? 'An interval' : 'A beat with no cues'}
        />
      )}
      {warnings.map(({ message }) => (
        <Remark key={message} icon={TriangleAlert} tone="warning">
          {message}
        </Remark>
      ))}
    </Stack>
  );
}

/** How every row of a file was read, and why any was skipped. */
export default function ReadRows({ reading, problem }) {
  const [asked, setAsked] = useState('all');
  const lists = useMemo(() => {
    const all = entriesOf(reading);
    return { all, skipped: reading.skipped, doubtful: all.filter(({ warnings }) => warnings) };
  }, [reading]);
  const options = [
    { value: 'all', label: 'All rows' },
    {
      value: 'doubtful',
      label: `${lists.doubtful.length} to check`,
      icon: TriangleAlert,
      tone: 'warning',
    },
    { value: 'skipped', label: `${lists.skipped.length} skipped` },
  ].filter(({ value }) => lists[value].length > 0);
  const shown = lists[asked].length > 0 ? asked : 'all';

  return (
    <List
      tabIndex={0}
      data={lists[shown]}
      keyExtractor={({ row }) => String(row)}
      getItemType={({ reason }) => (reason ? 'skipped' : 'read')}
      renderItem={({ item }) => <ReadRow entry={item} />}
      ListHeaderComponent={
        <Stack style={styles.summary}>
          {problem ? (
            <Banner icon={TriangleAlert} title="Check the columns" message={problem} />
          ) : (
            <Text role="heading" aria-level={2} variant="heading">
              {countOf(reading.cues.length, 'cue')} on {countOf(reading.beats.length, 'beat')}
            </Text>
          )}
          {options.length > 1 && (
            <Picker asFilter label="Rows" options={options} value={shown} onChange={setAsked} />
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACE.gap },
  remark: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
