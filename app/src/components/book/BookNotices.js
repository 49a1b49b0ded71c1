import { isFiltering } from '@wingcall/rules/book/marks.js';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE, SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { useMarkFilter } from '../../hooks/book/useBookSettings.js';
import { useLooseMarks } from '../../hooks/book/useMarks.js';
import { countOf } from '../../utils/wording.js';
import TabStrip from '../shell/TabStrip.js';

const Notice = ({ title, detail, ...props }) => (
  <View style={styles.notice}>
    <LargestScaleContext value={BAR_TEXT_SCALE}>
      <TabStrip label={`${title}: ${detail}`} title={title} verb={detail} {...props} />
    </LargestScaleContext>
  </View>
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
  notices: { flexDirection: 'row', flexWrap: 'wrap' },
  notice: { flexGrow: 1, flexBasis: 320, paddingTop: SPACE.xs },
});
