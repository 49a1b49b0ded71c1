import { isFiltering } from '@wingcall/rules/book/marks.js';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { useMarkFilter } from '../../hooks/book/useBookSettings.js';
import { useLooseMarks } from '../../hooks/book/useMarks.js';
import { countOf } from '../../utils/wording.js';
import { Card, Icon, Text } from '../kit/index.js';

const Notice = ({ icon, tone, title, detail, onPress }) => (
  <Card tint={tone} label={`${title}: ${detail}`} onPress={onPress} style={styles.notice}>
    <Icon icon={icon} tone={tone} size={18} />
    <Text variant="small" bold grow>
      {title}
    </Text>
    <Text variant="small" bold tone={tone}>
      {detail}
    </Text>
  </Card>
);

/** Says when a mark may be missing from the margin: it needs placing, or a filter hides it. */
export default function BookNotices({ onShowLoose }) {
  const [filter, setFilter] = useMarkFilter();
  const { length: looseCount } = useLooseMarks();
  return (
    <>
      {looseCount > 0 && (
        <Notice
          icon={MapPinOff}
          tone="warning"
          title="Needs placing"
          detail={countOf(looseCount, 'mark')}
          onPress={onShowLoose}
        />
      )}
      {isFiltering(filter) && (
        <Notice
          icon={ListFilter}
          tone="accent"
          title="Marks are filtered"
          detail="Show all"
          onPress={() => setFilter(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    marginTop: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
