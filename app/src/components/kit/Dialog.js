import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import Button from './Button.js';
import Overlay from './Overlay.js';
import Scroll from './Scroll.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** A yes-or-no question. Ask one with `useFeedback().confirm`. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isOverSheet,
  answer,
}) {
  const buttons = (
    <Stack row wrap>
      <Button grow kind="secondary" title={cancelLabel} onPress={() => answer(false)} />
      <Button
        grow
        kind={isDestructive ? 'danger' : 'primary'}
        title={confirmLabel}
        onPress={() => answer(true)}
      />
    </Stack>
  );
  return (
    <Overlay
      centred
      isOverSheet={isOverSheet}
      label={title}
      onClose={() => answer(false)}
      panelStyle={styles.panel}
    >
      <Scroll hugs gap="sm" footer={buttons}>
        <Text role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
        {Boolean(message) && <Text tone="soft">{message}</Text>}
      </Scroll>
    </Overlay>
  );
}

const styles = StyleSheet.create({ panel: { maxWidth: SIZE.form, padding: SPACE.sm } });
