import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';

/**
 * A part of the desk that scrolls when room is short. By `kind`, what is for `later` gives way
 * first, then the `main` pane, which also takes any room to spare, then `notices`, and last what is
 * `vital`. A new `topic` starts at the top.
 */
export default function Pane({ kind = 'vital', topic, style, children }) {
  const scroller = useRef(null);
  const isScrolled = useRef(false);

  useEffect(() => {
    if (isScrolled.current) scroller.current.scrollTo({ y: 0, animated: false });
    isScrolled.current = false;
  }, [topic]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={() => (isScrolled.current = true)}
      scrollEventThrottle={250}
      style={[styles[kind], style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  later: { flexGrow: 0, flexShrink: 900_000 },
  main: { flexGrow: 1, flexShrink: 9_000 },
  notices: { flexGrow: 0, flexShrink: 30 },
  vital: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACE.sm },
});
