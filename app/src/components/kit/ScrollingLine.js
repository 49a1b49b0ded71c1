import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import IconButton from './IconButton.js';
import Stack from './Stack.js';

/** Choices on one line. If some are out of sight, an arrow says so, and pages through them. */
export default function ScrollingLine({ ref, children }) {
  const [room, setRoom] = useState(Infinity);
  const [length, setLength] = useState(0);
  const [offset, setOffset] = useState(0);
  const seenUpTo = offset + room - SIZE.target;
  const isAtEnd = seenUpTo > length - SPACE.xs;

  return (
    <Stack row gap="none" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setLength(width)}
      >
        {children}
      </ScrollView>
      {length > room + SPACE.gap && (
        <IconButton
          bare
          icon={isAtEnd ? ChevronLeft : ChevronRight}
          label={isAtEnd ? 'First choices' : 'More choices'}
          onPress={() => ref.current.scrollTo({ x: isAtEnd ? 0 : seenUpTo - SPACE.xxl })}
        />
      )}
    </Stack>
  );
}
