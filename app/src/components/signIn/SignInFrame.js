import Drama from 'lucide-react-native/icons/drama';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useLayout } from '../../hooks/useLayout.js';
import { IconDisc, Scroll, Stack, Text } from '../kit/index.js';

/** A step of signing in, centred under the mark, with its main button in `footer`. */
export default function SignInFrame({ icon = Drama, title, message, footer, children }) {
  const { isShort } = useLayout();
  return (
    <Scroll footer={footer} style={styles.hugging}>
      <Stack style={styles.welcome}>
        {!isShort && <IconDisc icon={icon} size={104} />}
        <Text role="heading" variant={isShort ? 'heading' : 'display'} tone="title" centred>
          {title}
        </Text>
        <Text tone="muted" centred>
          {message}
        </Text>
      </Stack>
      {children}
    </Scroll>
  );
}

const styles = StyleSheet.create({
  hugging: { flexGrow: 0 },
  welcome: { alignItems: 'center', marginBottom: SPACE.gap },
});
