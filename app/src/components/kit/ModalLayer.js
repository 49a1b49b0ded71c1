import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { SYSTEM_DELAYS_MS } from '../../constants/systemDelays.js';
import { MayFocusContext } from '../../contexts/OverlayContext.js';

/** A layer above the whole app. On Android it is a window, which gets a keyboard only once it is up. */
export default function ModalLayer({ label, cover, onClose, children }) {
  const [isShown, setIsShown] = useState(false);
  const [mayFocus, setMayFocus] = useState(Platform.OS !== 'android');

  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(setMayFocus, SYSTEM_DELAYS_MS.androidWindowFocus, true);
    return () => clearTimeout(timer);
  }, [isShown]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => mayFocus || setIsShown(true)}
      onRequestClose={onClose}
    >
      <MayFocusContext value={mayFocus}>{children}</MayFocusContext>
      {cover}
    </Modal>
  );
}
