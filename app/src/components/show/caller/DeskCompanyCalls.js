import { USUAL_COMPANY_CALLS } from '@wingcall/rules/show/resources.js';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useDeskText } from '../../../hooks/show/useDeskText.js';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline } from '../../../hooks/useStore.js';
import { Stack } from '../../kit/index.js';
import CompanyCallButtons, { useGiveCompanyCall } from '../CompanyCallButtons.js';
import DeskButton from '../DeskButton.js';

const LABEL = 'Call the company';

/** The usual calls, before the show and in an interval. A small desk has them in one row. */
export default function DeskCompanyCalls() {
  const { isSmall } = useDeskText();
  const isOffline = useIsOffline();
  const [give] = useAction(useGiveCompanyCall());
  if (!isSmall) return <CompanyCallButtons label={LABEL} />;
  return (
    <Stack row gap="xs" role="group" aria-label={LABEL}>
      {USUAL_COMPANY_CALLS.map((text) => (
        <DeskButton
          key={text}
          icon={Megaphone}
          title={text}
          disabled={isOffline}
          onPress={() => give({ text })}
          style={{ flexGrow: text.length }}
        />
      ))}
    </Stack>
  );
}
