import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { useLegalLinks } from '../../hooks/account/useLegalLinks.js';
import { useLayout } from '../../hooks/useLayout.js';
import { Stack, Text, Touch } from '../kit/index.js';

/** The privacy policy and terms, to read before signing in. They give way to a keyboard. */
export default function LegalLinks() {
  const links = useLegalLinks();
  const { isShort } = useLayout();
  if (isShort) return null;
  return (
    <Stack row wrap gap="none" style={styles.links}>
      {Object.values(links).map(({ title, ...link }) => (
        <Touch key={title} {...link} style={styles.link}>
          <Text variant="small" tone="muted" style={styles.title}>
            {title}
          </Text>
        </Touch>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: SPACE.lg },
  link: { minHeight: SIZE.target, justifyContent: 'center' },
  title: { textDecorationLine: 'underline' },
});
