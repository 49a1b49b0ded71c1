import { ACCOUNT_ROUTES } from '../../constants/routes/account.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useUser } from '../../hooks/useStore.js';
import { Avatar, IconButton } from '../kit/index.js';

/** The signed-in person's initials, which open their account. */
export default function AccountButton() {
  const navigator = useNavigator();
  const { displayName } = useUser();
  return (
    <IconButton bare label="Account" onPress={() => navigator.open(ACCOUNT_ROUTES.account)}>
      <Avatar name={displayName} tone="title" />
    </IconButton>
  );
}
