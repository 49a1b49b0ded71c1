import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { RevealFieldContext } from '../../contexts/OverlayContext.js';
import { revealFocusedField } from './revealFocusedField';

const FOOTER_TEXT_SCALE = 1.4;

/**
 * A screen's or sheet's scrolling body. Its `footer` stays in sight, and when the keyboard shrinks
 * the body, so does the focused field. It takes all the room that it can, unless it `hugs`.
 * A `notice` goes between the two.
 */
export default function Scroll({
  notice,
  footer,
  hugs,
  gap = 'gap',
  contentStyle,
  style,
  children,
  ...props
}) {
  const scroller = useRef(null);
  const view = useRef({ offset: 0, height: Infinity });
  const reveal = useCallback(() => revealFocusedField(scroller.current, view.current), []);

  function handleLayout({ nativeEvent }) {
    view.current.height = nativeEvent.layout.height;
    reveal();
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y)}
        onLayout={handleLayout}
        style={[hugs && styles.hugging, style]}
        contentContainerStyle={[styles.content, { gap: SPACE[gap] }, contentStyle]}
        {...props}
      >
        <RevealFieldContext value={reveal}>{children}</RevealFieldContext>
      </ScrollView>
      {notice}
      {footer && (
        <View style={styles.footer}>
          <LargestScaleContext value={FOOTER_TEXT_SCALE}>{footer}</LargestScaleContext>
        </View>
      )}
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
