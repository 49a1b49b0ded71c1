import { useEffect, useId } from 'react';
import { useStore } from '../../hooks/useStore.js';
import Dialog from './Dialog.js';
import Toast from './Toast.js';

/** The `toast` and `dialog`, for the topmost host only, since a phone shows nothing above a modal. */
export function useFeedbackHost({ isRoot, isSheet } = {}) {
  const id = useId();
  const isOnTop = ({ hosts }) => (isRoot ? hosts.length === 0 : hosts.at(-1) === id);
  const addHost = useStore('feedback', (state) => state.addHost);
  const question = useStore('feedback', (state) => (isOnTop(state) ? state.question : null));
  const toast = useStore('feedback', (state) =>
    isOnTop(state) && !state.isPerforming ? state.toast : null
  );

  useEffect(() => (isRoot ? undefined : addHost(id)), [addHost, id, isRoot]);

  return {
    toast: toast && <Toast floats toast={toast} />,
    dialog: question && <Dialog {...question} isOverSheet={isSheet} />,
  };
}
