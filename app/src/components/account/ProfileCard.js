import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useUser } from '../../hooks/useStore.js';
import { Avatar, Button, HeroCard, Stack, Text } from '../kit/index.js';
import ProfileSheet from './ProfileSheet.js';

/** Who is signed in. */
export default function ProfileCard() {
  const { displayName, email } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <HeroCard style={styles.card}>
      <Avatar name={displayName} tone="title" size={76} />
      <Stack gap="none" style={styles.names}>
        <Text variant="heading" centred maxFontSizeMultiplier={1.5}>
          {displayName || 'No name yet'}
        </Text>
        <Text variant="small" tone="soft" centred>
          {email}
        </Text>
      </Stack>
      <Button
        compact
        kind="secondary"
        icon={Pencil}
        title="Edit profile"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.gap, paddingTop: SPACE.lg },
  names: { alignSelf: 'stretch' },
});
