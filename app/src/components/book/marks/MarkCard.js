import { calledElsewhere } from '@wingcall/rules/book/calling.js';
import { audienceOf, markTitle } from '@wingcall/rules/book/marks.js';
import { quoted } from '@wingcall/rules/book/trigger.js';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../../constants/tokens.js';
import { useAnchors } from '../../../hooks/scripts/useAnchors.js';
import { useIsCramped } from '../../../hooks/useLayout.js';
import { useDepartments, useRow, useTable } from '../../../hooks/useProduction.js';
import { markTone, VISIBILITY_ICONS } from '../../../utils/book/markLook.js';
import { dotted, memberName } from '../../../utils/wording.js';
import { Card, Chip, Stack, Text, Touch } from '../../kit/index.js';
import CueLabel from '../../runsheets/CueLabel.js';

/** A mark in full: its words, cues or text, author and audience. Its children are its buttons. */
export default function MarkCard({ mark, onOpenCard, children }) {
  const departments = useDepartments();
  const author = useRow('members', mark.authorId);
  const page = useRow('pages', mark.pageId);
  const runsheets = useTable('runsheets');
  const runsheet = runsheets.size > 1 && runsheets.get(mark.runsheetId)?.title;
  const elsewhere = calledElsewhere(mark, useAnchors().get(mark.beat?.bookAnchorId));
  const isCramped = useIsCramped();
  const CueRow = onOpenCard ? Touch : View;
  const formerly = mark.detached && `Was in ${page?.scene ?? 'a scene that has gone'}`;

  return (
    <Card edge={markTone(mark)} style={styles.card}>
      <Stack row wrap>
        <Text bold style={styles.words}>
          {mark.beat?.title ?? markTitle(mark, departments)}
        </Text>
        <Chip icon={VISIBILITY_ICONS[mark.visibility]} title={audienceOf(mark, departments)} />
      </Stack>
      <Text variant="script" tone="soft">
        {quoted(mark)}
      </Text>
      {mark.cards.map((card) => (
        <CueRow
          key={card.id}
          onPress={onOpenCard && (() => onOpenCard(card))}
          style={[!isCramped && styles.cue, onOpenCard && styles.target]}
        >
          <CueLabel card={card} variant="body" style={!isCramped && styles.label} />
          <Text variant="small" grow={!isCramped}>
            {card.text}
          </Text>
          {onOpenCard && (
            <Text variant="caption" bold tone="accent">
              Cue sheet
            </Text>
          )}
        </CueRow>
      ))}
      {Boolean(elsewhere) && (
        <Text variant="small" tone="warning">
          {elsewhere}
        </Text>
      )}
      {Boolean(mark.body) && <Text selectable>{mark.body}</Text>}
      <Text variant="caption" tone="soft">
        {dotted(memberName(author), runsheet, formerly)}
      </Text>
      <Stack row wrap gap="xs">
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1 },
  cue: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { minWidth: 72, maxWidth: '45%' },
  target: { minHeight: SIZE.target },
});
