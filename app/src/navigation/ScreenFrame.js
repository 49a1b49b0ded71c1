import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import ErrorBoundary from '../components/shell/ErrorBoundary.js';

/** Around every screen, so that a fault in a covered one cannot take down a running show. */
export default function ScreenFrame({ children }) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.frame, !isFocused && styles.covered]}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

/** The frame as a navigator's `layout`. */
export const framed = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;

const styles = StyleSheet.create({
  frame: { flex: 1 },
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
