import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/tokens.js';
import { useStore } from '../../hooks/useStore.js';
import Dialog from './Dialog.js';
import Toast from './Toast.js';

/** Draws the toast and dialog. Each sheet has one, since a phone shows nothing above a modal. */
export default function FeedbackHost({ isRoot, isInSheet }) {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const { toast, question, hosts, isPerforming, addHost } = useStore('feedback');

  useEffect(() => (isRoot ? undefined : addHost(id)), [addHost, id, isRoot]);

  if (isRoot ? hosts.length > 0 : hosts.at(-1) !== id) return null;
  return (
    <>
      {toast && !isPerforming && (
        <View style={[styles.toasts, { top: top + SPACE.sm }]}>
          <Toast toast={toast} />
        </View>
      )}
      {question && <Dialog {...question} isOverSheet={isInSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
