import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { MEMBER_ROUTES } from '../../constants/routes/members.js';
import { RUNSHEET_ROUTES } from '../../constants/routes/runsheets.js';
import { SPACE } from '../../constants/tokens.js';
import { useDraft } from '../../hooks/useKept.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useTable } from '../../hooks/useProduction.js';
import { IconButton, Row } from '../kit/index.js';

const ON_TABS = [RUNSHEET_ROUTES.tab, COMPANY_ROUTES.tab];

/** Sits above the tabs while an admin is alone in a new production. */
export default function InviteStrip({ activeTab }) {
  const navigator = useNavigator();
  const { canAdminister } = useAbilities();
  const isAlone = useTable('members').size === 1;
  const { isShort } = useLayout();
  const [isDismissed, setIsDismissed] = useDraft('invite-strip-dismissed', false);

  if (!canAdminister || !isAlone || isDismissed || isShort || !ON_TABS.includes(activeTab))
    return null;
  return (
    <Row
      isSelected
      icon={UserPlus}
      tone="accent"
      title="Invite your company"
      subtitle="By code, link or email"
      onPress={() => navigator.open(MEMBER_ROUTES.invite)}
      actions={
        <IconButton bare icon={X} label="Invite later" onPress={() => setIsDismissed(true)} />
      }
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
});
