import { Image, StyleSheet } from 'react-native';
import logo from '../../../assets/logo.png';
import { SPACE } from '../../constants/tokens.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useIsCramped, useLayout } from '../../hooks/useLayout.js';
import { Button, IconDisc, Scroll, Stack, Text } from '../kit/index.js';

const MARK_SIZE = 104;

/** A step of signing in, centred under its `icon` or the logo, with its main button in `footer`. */
export default function SignInFrame({ icon, title, message, footer, onLeave, children }) {
  const { isShort } = useLayout();
  const isCramped = useIsCramped();
  useBackButton(onLeave);
  const mark = icon ? (
    <IconDisc icon={icon} size={MARK_SIZE} />
  ) : (
    <Image aria-hidden source={logo} style={styles.logo} />
  );
  const roomyVariant = icon ? 'title' : 'display';

  return (
    <Scroll hugs footer={footer}>
      <Stack style={styles.welcome}>
        {!isShort && !isCramped && mark}
        <Text
          role="heading"
          aria-live="polite"
          variant={isShort ? 'heading' : roomyVariant}
          tone="title"
          centred
        >
          {title}
        </Text>
        <Text tone="muted" centred style={styles.message}>
          {message}
        </Text>
      </Stack>
      {children}
      {onLeave && <Button compact kind="quiet" title="Use a different email" onPress={onLeave} />}
    </Scroll>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', marginBottom: SPACE.gap },
  logo: { width: MARK_SIZE, height: MARK_SIZE },
  message: { alignSelf: 'stretch' },
});
