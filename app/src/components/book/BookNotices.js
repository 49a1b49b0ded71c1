import { isFiltering } from '@wingcall/rules/book/marks.js';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE, SIZE, SPACE } from '../../constants/tokens.js';
import { useMarkFilter } from '../../hooks/book/useBookSettings.js';
import { useLooseMarks } from '../../hooks/book/useMarks.js';
import { countOf } from '../../utils/wording.js';
import { Card, Icon, Text } from '../kit/index.js';

const WORDS = { variant: 'small', bold: true, maxFontSizeMultiplier: BAR_TEXT_SCALE };

const Notice = ({ icon, tone, title, detail, onPress }) => (
  <Card tint={tone} label={`${title}: ${detail}`} onPress={onPress} style={styles.notice}>
    <Icon icon={icon} tone={tone} size={18} />
    <Text {...WORDS} grow>
      {title}
    </Text>
    <Text {...WORDS} tone={tone}>
      {detail}
    </Text>
  </Card>
);

/** Says when a mark may be missing from the margin: it needs placing, or a filter hides it. */
export default function BookNotices({ onShowLoose }) {
  const [filter, setFilter] = useMarkFilter();
  const { length: looseCount } = useLooseMarks();
  return (
    <View style={styles.notices}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    marginHorizontal: SPACE.md,
  },
  notice: {
    flexGrow: 1,
    flexBasis: 300,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
