import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { revealFocusedField } from './revealFocusedField';

/**
 * A screen's or sheet's scrolling body. Its `footer` stays in sight, and when the keyboard shrinks
 * the body, so does the focused field. It takes all the room that it can, unless it `hugs`.
 */
export default function Scroll({
  footer,
  hugs,
  gap = 'gap',
  contentStyle,
  style,
  children,
  ...props
}) {
  const scroller = useRef(null);
  const offset = useRef(0);

  function handleLayout({ nativeEvent }) {
    revealFocusedField(scroller.current, {
      offset: offset.current,
      height: nativeEvent.layout.height,
    });
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        onLayout={handleLayout}
        style={[hugs && styles.hugging, style]}
        contentContainerStyle={[styles.content, { gap: SPACE[gap] }, contentStyle]}
        {...props}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  hugging: { flexGrow: 0 },
  content: { padding: SPACE.md, paddingTop: SPACE.gap },
  footer: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.gap,
    gap: SPACE.sm,
  },
});
