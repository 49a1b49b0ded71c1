import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { Platform, Share, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useCopy } from '../../hooks/useCopy.js';
import { useAction } from '../../hooks/useAction.js';
import { useAbilities, useProduction, useProductionApi } from '../../hooks/useProduction.js';
import { useServices } from '../../hooks/useStore.js';
import OnlineButton from '../shell/OnlineButton.js';
import { Button, HeroCard, Stack, Text } from '../kit/index.js';

const RENEW = {
  title: 'Renew the invite code?',
  message: 'The old code and its link stop working. Everyone who has joined stays.',
  confirmLabel: 'Renew',
};

/** The production's invite code, to read out, copy or send as a link. */
export default function InviteCodeCard() {
  const { name, inviteCode } = useProduction();
  const { canAdminister } = useAbilities();
  const api = useProductionApi();
  const { links } = useServices();
  const ask = useConfirmedAction();
  const copy = useCopy();
  const link = `${links.origin}/join/${inviteCode}`;
  const [share] = useAction(() =>
    Share.share({ message: `Join ${name} on Wingcall with the code ${inviteCode}: ${link}` })
  );

  return (
    <HeroCard>
      <Text centred variant="label" tone="soft">
        Invite code
      </Text>
      <Text selectable centred variant="display" maxFontSizeMultiplier={1.2} style={styles.code}>
        {inviteCode}
      </Text>
      <Text centred variant="small" tone="soft">
        Anyone who has it can join as cast. An admin can then change their role in Members.
      </Text>
      <Stack row wrap style={styles.buttons}>
        {Platform.OS === 'web' ? (
          <Button grow compact icon={Link} title="Copy link" onPress={() => copy(link, 'Link')} />
        ) : (
          <Button grow compact icon={Share2} title="Share link" onPress={share} />
        )}
        <Button
          grow
          compact
          kind="secondary"
          icon={Copy}
          title="Copy code"
          onPress={() => copy(inviteCode, 'Code')}
        />
      </Stack>
      {canAdminister && (
        <OnlineButton
          compact
          kind="quiet"
          icon={RefreshCw}
          title="Renew code"
          onPress={() => ask(RENEW, () => api.post('/invite-code'))}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
  buttons: { marginTop: SPACE.sm },
});
