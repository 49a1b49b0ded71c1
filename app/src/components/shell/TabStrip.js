import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { Card, Icon, Text } from '../kit/index.js';

/** One line of news on top of the tab bar, which leads to more. */
export default function TabStrip({ icon, tone, title, verb, ...props }) {
  return (
    <Card tint={tone} style={styles.strip} {...props}>
      <Icon icon={icon} tone={tone} size={18} />
      <Text variant="small" bold grow numberOfLines={2}>
        {title}
      </Text>
      {verb && (
        <Text variant="small" bold tone={tone}>
          {verb}
        </Text>
      )}
      <Icon icon={ChevronRight} tone={tone} size={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.xs,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.gap,
  },
});
