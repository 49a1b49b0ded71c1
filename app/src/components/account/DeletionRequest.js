import { useIsFocused } from '@react-navigation/native';
import { GRACE_DAYS } from '@wingcall/rules/account/deletion.js';
import Mail from 'lucide-react-native/icons/mail';
import { useCodeRequest } from '../../hooks/account/useCodeEntry.js';
import { useAction } from '../../hooks/useAction.js';
import { useDraft } from '../../hooks/useKept.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useServices } from '../../hooks/useStore.js';
import OnlineButton from '../shell/OnlineButton.js';
import { Loaded, Page, SectionLabel, Text } from '../kit/index.js';
import DeletionCodeSheet from './DeletionCodeSheet.js';
import DeletionTerms from './DeletionTerms.js';
import OwnedProduction from './OwnedProduction.js';

/** The steps to a deletion. The code step is kept, as a phone may close the app during the mail. */
export default function DeletionRequest() {
  const { api } = useServices();
  const request = useRequest(() => api.get('/me/deletion'), useIsFocused());
  const requestCode = useCodeRequest();
  const [codeWait, setCodeWait] = useDraft('deletionCode');

  const handleSendCode = async () => setCodeWait(await requestCode('/me/deletion/code'));
  const [begin, isBeginning] = useAction(handleSendCode);

  return (
    <Loaded request={request}>
      {({ ownedProductions }) => (
        <Page
          gap="sm"
          footer={
            <OnlineButton
              kind="danger"
              icon={Mail}
              title="Email me a code to confirm"
              disabled={ownedProductions.length > 0}
              isBusy={isBeginning}
              onPress={begin}
            />
          }
        >
          <Text tone="soft">
            Your account is deleted {GRACE_DAYS} days after you confirm. Until then you can carry on
            using it, and change your mind.
          </Text>
          {ownedProductions.length > 0 && (
            <SectionLabel tone="warning" title="First, hand over what you own" />
          )}
          {ownedProductions.map((production) => (
            <OwnedProduction
              key={production.id}
              production={production}
              onChanged={request.reload}
            />
          ))}
          <DeletionTerms />
          {codeWait && (
            <DeletionCodeSheet
              {...codeWait}
              onResend={handleSendCode}
              onLockout={setCodeWait}
              onClose={() => setCodeWait(undefined)}
            />
          )}
        </Page>
      )}
    </Loaded>
  );
}
