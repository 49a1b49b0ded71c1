import { markTitle } from '@wingcall/rules/book/marks.js';
import { quoted } from '@wingcall/rules/book/trigger.js';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { Text, Touch } from '../kit/index.js';
import MarkChips from './MarkChips.js';

/** The marks beside one line, as a button that opens them. Each shows `bodyLines` of its text. */
export default function MarginButton({ marks, bodyLines, onPress }) {
  const departments = useDepartments();
  const label = marks
    .map((mark) => `${markTitle(mark, departments)} on ${quoted(mark)}`)
    .join('; ');

  return (
    <Touch label={label} onPress={() => onPress(marks)} style={styles.button}>
      {marks.map((mark) => (
        <Fragment key={mark.id}>
          <MarkChips mark={mark} />
          {bodyLines > 0 && Boolean(mark.body) && (
            <Text variant="caption" tone="soft" numberOfLines={bodyLines}>
              {mark.body}
            </Text>
          )}
        </Fragment>
      ))}
    </Touch>
  );
}

const styles = StyleSheet.create({
  // The target reaches below the chips, so that a thumb has room and the lines stay close.
  button: {
    alignItems: 'flex-start',
    gap: SPACE.xs,
    paddingBottom: SIZE.target / 2,
    marginBottom: SPACE.xs - SIZE.target / 2,
  },
});
