import { formatDuration } from '@wingcall/rules/time.js';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { SectionLabel } from '../kit/index.js';

/** The act and scene above a listed step, where they differ from the step listed before it. */
export default function StepHeading({ step: { section }, previous }) {
  if (!section.title || section === previous?.section) return null;
  return (
    <View style={styles.heading}>
      <SectionLabel
        title={section.title}
        detail={section.durationSec > 0 && formatDuration(section.durationSec)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: SPACE.sm } });
