import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';

/**
 * A part of the desk that scrolls when room is short; one that `yields` gives way first.
 * A new `topic` starts at the top.
 */
export default function Pane({ grow, yields, topic, children }) {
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
      onScroll={() => (isScrolled.current = true)}
      scrollEventThrottle={250}
      style={[grow ? styles.growing : styles.hugging, yields && styles.yielding]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1, flexShrink: 40, minHeight: 60 },
  hugging: { flexGrow: 0, flexShrink: 1 },
  yielding: { flexShrink: 1600 },
  content: { gap: SPACE.sm },
});
