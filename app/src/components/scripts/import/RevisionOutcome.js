import { toMark } from '@wingcall/rules/book/marks.js';
import { quoted } from '@wingcall/rules/book/trigger.js';
import { formatCount } from '@wingcall/rules/limits.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { useCueTables } from '../../../hooks/book/useMarks.js';
import { useTable } from '../../../hooks/useProduction.js';
import { revisionSummary } from '../../../utils/scripts/wording.js';
import { countOf } from '../../../utils/wording.js';
import MarkChips from '../../book/MarkChips.js';
import { Banner, Card, SectionLabel, Stack, Text } from '../../kit/index.js';

const FATES = [
  { key: 'kept', name: 'Kept', tone: 'live' },
  { key: 'moved', name: 'Moved', tone: 'accent' },
  { key: 'detached', name: 'Need placing', tone: 'warning' },
];

function sceneChanges(pages) {
  const changes = Object.entries(pages).filter(([, count]) => count > 0);
  const listed = changes.map(([change, count]) => `${countOf(count, 'scene')} ${change}`);
  return listed.join(', ') || 'No scene’s text changes';
}

/** What a draft does to the scenes and to the marks that this editor can see. */
export default function RevisionOutcome({ outcome, isUndo }) {
  const cues = useCueTables();
  const losesMost = outcome.pages.removed > useTable('pages').size / 2;
  const unlisted = outcome.detached - outcome.loose.length;

  return (
    <>
      {losesMost && !isUndo && (
        <Banner
          icon={TriangleAlert}
          title="Most of the Book would go"
          message="A draft replaces the whole script. For a few new pages, edit or add those scenes instead."
        />
      )}
      <Text bold>{sceneChanges(outcome.pages)}.</Text>
      <Stack
        row
        accessible
        role="group"
        aria-label={`Marks: ${revisionSummary(outcome)}`}
        style={styles.fates}
      >
        {FATES.map(({ key, name, tone }) => (
          <Card key={key} tint={outcome[key] > 0 && tone} style={styles.fate}>
            <Text variant="title" centred tone={outcome[key] > 0 ? tone : 'soft'}>
              {formatCount(outcome[key])}
            </Text>
            <Text variant="caption" bold centred tone="soft">
              {name}
            </Text>
          </Card>
        ))}
      </Stack>
      <Text variant="small" tone="muted">
        A moved mark has a new scene or new wording. Marks that you cannot see are carried too, and
        none is deleted: each person finds their loose ones under “Needs placing”.
      </Text>
      {outcome.detached > 0 && <SectionLabel title="Will need placing" tone="warning" />}
      {outcome.loose.map((anchor) => (
        <Stack key={anchor.id} row wrap gap="xs">
          <MarkChips mark={toMark(anchor, cues)} />
          <Text variant="small" tone="soft" style={styles.quote}>
            {quoted(anchor)}
          </Text>
        </Stack>
      ))}
      {unlisted > 0 && (
        <Text variant="small" tone="muted">
          And {formatCount(unlisted)} more.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fates: { alignItems: 'stretch' },
  fate: { flex: 1, gap: 0, paddingHorizontal: SPACE.xs },
  quote: { flexShrink: 1 },
});
