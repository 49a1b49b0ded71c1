import { groupBy } from '@wingcall/rules/collections.js';
import { formatCount } from '@wingcall/rules/limits.js';
import { shownCards } from '@wingcall/rules/show/place.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useIsRunning } from '../../hooks/show/useLivePlace.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useOutline } from '../../hooks/useOutline.js';
import { CARD_TYPE_OPTIONS } from '../../utils/options.js';
import { outlineSummary } from '../../utils/wording.js';
import { Card, Chip, IconButton, IconDisc, Stack, Text, Touch } from '../kit/index.js';
import RunningOrder from './RunningOrder.js';
import RunsheetMenu from './RunsheetMenu.js';

function CueCounts({ steps }) {
  const cardsByType = groupBy(steps.flatMap(shownCards), (card) => card.type);
  if (cardsByType.size === 0) return null;
  return (
    <Stack row wrap gap="xs">
      {CARD_TYPE_OPTIONS.filter(({ value }) => cardsByType.has(value)).map(
        ({ value, label, ...look }) => (
          <Chip
            key={value}
            {...look}
            title={`${formatCount(cardsByType.get(value).length)} ${label.toLowerCase()}`}
          />
        )
      )}
    </Stack>
  );
}

/** A runsheet at a glance: its size, its acts, and its cues by type. */
export default function RunsheetCard({ runsheet, onPress }) {
  const outline = useOutline(runsheet.id);
  const isRunning = useIsRunning(runsheet.id);
  const isCramped = useIsCramped();

  return (
    <Card split tint={isRunning && 'live'}>
      <Touch onPress={onPress} style={styles.main}>
        <Stack row gap="gap">
          {!isCramped && <IconDisc icon={ListOrdered} />}
          <Stack grow gap="none">
            <Text
              variant={isCramped ? 'body' : 'heading'}
              bold
              numberOfLines={3}
              style={styles.title}
            >
              {runsheet.title}
            </Text>
            <Text variant="small" tone="muted">
              {outlineSummary(outline)}
            </Text>
          </Stack>
        </Stack>
        {isRunning && <Chip icon={Radio} tone="live" title="Show running" style={styles.live} />}
        <RunningOrder steps={outline.steps} />
        <CueCounts steps={outline.steps} />
      </Touch>
      <RunsheetMenu runsheet={runsheet}>
        {(open) => (
          <IconButton
            bare
            icon={Ellipsis}
            label={`Options for ${runsheet.title}`}
            onPress={open}
            style={styles.options}
          />
        )}
      </RunsheetMenu>
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, gap: SPACE.gap, padding: SPACE.md },
  title: { marginRight: SPACE.xl },
  live: { alignSelf: 'flex-start' },
  options: { position: 'absolute', top: SPACE.sm, right: SPACE.xs },
});
