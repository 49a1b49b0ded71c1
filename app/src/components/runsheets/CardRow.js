import { departmentName } from '@wingcall/rules/departments.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { Card, Stack, Text, Touch } from '../kit/index.js';
import CueLabel from './CueLabel.js';

/** A card in its beat. `renderTrailing(label)` draws its handle. */
export default function CardRow({ card, onPress, renderTrailing }) {
  const departments = useDepartments();
  const Main = onPress ? Touch : View;
  return (
    <Card edge={card.type} style={styles.card}>
      <Main onPress={onPress} style={styles.main}>
        <Stack row wrap>
          <CueLabel card={card} />
          <Text variant="caption" tone="muted">
            {dotted(
              departmentName(departments, card.department),
              card.isFollowOn && 'Follow-on',
              card.isCut && 'Cut'
            )}
          </Text>
        </Stack>
        {Boolean(card.text) && <Text>{card.text}</Text>}
      </Main>
      {renderTrailing(cueLabel(card, departments))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 0, gap: 0 },
  main: { flex: 1, gap: 2, paddingVertical: SPACE.gap, paddingHorizontal: 14 },
});
