import CircleCheck from 'lucide-react-native/icons/circle-check';
import { optionsFrom } from '../../../utils/options.js';
import { countOf } from '../../../utils/wording.js';
import { Button, EmptyState, List, Picker, Stack, Text } from '../../kit/index.js';
import DifferenceRow from './DifferenceRow.js';

// What would overwrite someone's work comes first, where it cannot be missed.
const KINDS = { changed: 'Changed', missing: 'Missing from the file', added: 'New' };
const FATES = optionsFrom({ cut: 'Cut the ticked ones', delete: 'Delete them' });

function KindHeading({ kind, choices }) {
  const entries = choices.comparison[kind];
  const hasAll = choices.chosen[kind].length === entries.length;
  const toggle = hasAll ? 'Untick all' : 'Tick all';
  return (
    <Stack gap="none">
      <Stack row>
        <Text grow role="heading" aria-level={2} variant="label" tone="title">
          {KINDS[kind]} · {entries.length}
        </Text>
        <Button
          compact
          kind="quiet"
          title={toggle}
          label={`${toggle}: ${KINDS[kind]}`}
          onPress={() => choices.choose(entries, !hasAll)}
        />
      </Stack>
      {kind === 'changed' && (
        <Text variant="small" tone="soft">
          The file’s words replace yours, which stay in each cue’s History.
        </Text>
      )}
      {kind === 'missing' && (
        <Picker
          asFilter
          label="Ticked cues that are missing"
          options={FATES}
          value={choices.deletesMissing ? 'delete' : 'cut'}
          onChange={(fate) => choices.setDeletesMissing(fate === 'delete')}
        />
      )}
    </Stack>
  );
}

/** What is new, changed and missing in a file, each with a tick for whether it applies. */
export default function DifferenceList({ choices }) {
  const { comparison, isChosen, choose } = choices;
  const same = countOf(comparison.sameCount, 'cue is', 'cues are');
  const items = Object.keys(KINDS).flatMap((kind) =>
    comparison[kind].length === 0
      ? []
      : [{ kind }, ...comparison[kind].map((entry) => ({ kind, entry }))]
  );

  const renderItem = ({ item: { kind, entry } }) =>
    entry ? (
      <DifferenceRow
        entry={entry}
        isChosen={isChosen(kind, entry)}
        onChange={(value) => choose([entry], value)}
      />
    ) : (
      <KindHeading kind={kind} choices={choices} />
    );

  return (
    <List
      data={items}
      keyExtractor={({ kind, entry }) => entry?.key ?? kind}
      getItemType={({ entry }) => (entry ? 'entry' : 'heading')}
      renderItem={renderItem}
      ListHeaderComponent={
        <Text variant="small" tone="soft">
          {comparison.sameCount > 0 && `${same} the same. `}Only what is ticked applies.
        </Text>
      }
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="live"
          title="Nothing to change"
          message={`${same} the same in the file and the runsheet.`}
        />
      }
    />
  );
}
