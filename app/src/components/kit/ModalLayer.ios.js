import { createContext, use, useLayoutEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SYSTEM_DELAYS_MS } from '../../constants/systemDelays.js';
import { createTurns } from '../../utils/turns.js';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

// The app, and each modal, can present one modal. iOS drops another until the first has gone.
const createPresenter = () => createTurns({ restMs: SYSTEM_DELAYS_MS.iosModalGone });
const PresenterContext = createContext(createPresenter());

function Presented({ onClose, children }) {
  const presenter = use(PresenterContext);
  const [ownPresenter] = useState(createPresenter);
  const [hasTurn, setHasTurn] = useState(false);

  useLayoutEffect(() => presenter.join(setHasTurn), [presenter]);

  if (!hasTurn) return null;
  return (
    <Modal transparent supportedOrientations={ORIENTATIONS} onRequestClose={onClose}>
      <PresenterContext value={ownPresenter}>{children}</PresenterContext>
    </Modal>
  );
}

/**
 * A layer above the whole app. Over a sheet it shares the sheet's modal: when two close at once,
 * iOS dismisses only the upper, and the empty lower one then swallows every touch.
 */
export default function ModalLayer({ isOverSheet, cover, onClose, children }) {
  const layer = (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
      {!isOverSheet && cover}
    </View>
  );
  return isOverSheet ? layer : <Presented onClose={onClose}>{layer}</Presented>;
}
