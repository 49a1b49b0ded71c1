import { ANCHOR_KIND_NAMES } from '@wingcall/rules/book/resources.js';
import { formatCount } from '@wingcall/rules/limits.js';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { useTable } from '../../../hooks/useProduction.js';
import { revisionSummary } from '../../../utils/scripts/wording.js';
import { countOf } from '../../../utils/wording.js';
import { Card, Chip, SectionLabel, Stack, Text } from '../../kit/index.js';
import CueChip from '../../runsheets/CueChip.js';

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
export default function RevisionOutcome({ outcome }) {
  const cards = useTable('cards');
  const beats = useTable('beats');
  const unlisted = outcome.detached - outcome.loose.length;

  return (
    <>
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
      {outcome.loose.map(({ id, kind, quote, beatId, cardId }) => (
        <Stack key={id} row>
          {cards.has(cardId) ? (
            <CueChip card={cards.get(cardId)} style={styles.chip} />
          ) : (
            <Chip title={beats.get(beatId)?.title ?? ANCHOR_KIND_NAMES[kind]} style={styles.chip} />
          )}
          <Text variant="small" tone="soft" grow numberOfLines={2}>
            “{quote.replace(/\s+/g, ' ')}”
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
  chip: { maxWidth: '45%' },
});
