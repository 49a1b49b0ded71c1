import { useIsFocused } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { use } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { OverlayContext } from '../../contexts/OverlayContext.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useDeskText } from '../../hooks/show/useDeskText.js';
import { useDeskWidth } from '../../hooks/show/useDeskWidth.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { usePreference } from '../../hooks/useKept.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useView } from '../../hooks/useProduction.js';
import FollowingBook from '../book/FollowingBook.js';
import FeedbackHost from '../kit/FeedbackHost.js';
import { IconButton } from '../kit/index.js';
import AfterPaint from './AfterPaint.js';
import ComingUp from './ComingUp.js';
import Dock from './Dock.js';
import ShowHeader from './ShowHeader.js';

/**
 * Lays out a desk. `controls` are always at the bottom right, whatever else comes and goes. A tablet
 * adds the Book or the coming beats beside it; a phone swaps the Book in for `now` and `next`.
 * Its children are sheets, under which whatever is `docked` stays uncovered.
 */
export default function DeskFrame({
  live,
  detail,
  strip,
  now,
  next,
  controls,
  docked,
  onMenu,
  onPressBeat,
  children,
}) {
  const styles = useStyles();
  const { isShort } = useLayout();
  const isFocused = useIsFocused();
  const width = useDeskWidth();
  const { largestScale } = useDeskText();
  const isOnItsSide = Boolean(width) && isShort;
  const hasSidePane = Boolean(width) && !isShort;
  const hasBook = useView(({ tables }) => tables.pages.size > 0);
  const [wantsBook, setWantsBook] = usePreference(
    hasSidePane ? 'bookBesideDesk' : 'bookOnDesk',
    hasSidePane
  );
  const { session, show, place } = live;
  const overlay = { ...use(OverlayContext), dock: docked && <Dock>{docked}</Dock> };
  // Android's back gesture is too easily made to take anyone out of a show.
  useBackButton(onMenu);

  const book = hasBook && wantsBook && (
    <View style={styles.book}>
      <FollowingBook
        runsheetId={session.runsheetId}
        currentBeatId={show.currentBeatId}
        nextBeatId={place.next?.beat.id}
        onPressBeat={onPressBeat}
      />
    </View>
  );
  const header = (
    <AfterPaint>
      <ShowHeader live={live} detail={detail}>
        {hasBook && (
          <IconButton
            icon={BookOpen}
            label={wantsBook ? 'Hide the Book' : 'Show the Book'}
            isActive={wantsBook}
            onPress={() => setWantsBook(!wantsBook)}
          />
        )}
        <IconButton icon={Ellipsis} label="Show options" onPress={onMenu} />
      </ShowHeader>
    </AfterPaint>
  );

  return (
    <View style={styles.panes}>
      <LargestScaleContext value={largestScale}>
        {hasSidePane && (
          <View style={[styles.pane, styles.side]}>
            {book || <ComingUp live={live} onPressBeat={onPressBeat} />}
          </View>
        )}
        {isOnItsSide && (
          <View style={[styles.pane, styles.side]}>
            {header}
            {strip}
            {book || now}
          </View>
        )}
        <View style={[styles.pane, width && { flex: 0, flexBasis: width, minWidth: width }]}>
          {!isOnItsSide && header}
          <View style={[styles.body, isOnItsSide && styles.top]}>
            {!isOnItsSide && strip}
            {!isOnItsSide && (!hasSidePane && book ? book : now)}
            {(width || !book) && next}
          </View>
          {controls}
        </View>
      </LargestScaleContext>
      <OverlayContext value={overlay}>
        {isFocused && <FeedbackHost />}
        {children}
      </OverlayContext>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.gap },
  side: { borderRightWidth: 1, borderRightColor: palette.border },
  body: {
    flex: 1,
    gap: SPACE.sm,
    overflow: 'hidden',
    marginHorizontal: -SPACE.md,
    paddingHorizontal: SPACE.md,
  },
  top: { paddingTop: SPACE.gap },
  book: { flex: 1, marginHorizontal: -SPACE.md },
}));
