import { departmentName } from '@wingcall/rules/departments.js';
import Users from 'lucide-react-native/icons/users';
import { useDepartments, useRows } from '../../../hooks/useProduction.js';
import { useStore } from '../../../hooks/useStore.js';
import { dotted, memberName } from '../../../utils/wording.js';
import { EmptyState, List, Row, Sheet } from '../../kit/index.js';

/** Who has this show on screen now, and for which departments. */
export default function FollowersSheet({ onClose }) {
  const departments = useDepartments();
  const following = useStore('seat', (seat) => seat.following);
  const members = useRows('members').filter(({ userId }) => following[userId]);
  const followed = ({ userId }) =>
    dotted(...following[userId].map((key) => departmentName(departments, key)));

  return (
    <Sheet tall title="Who is following" onClose={onClose}>
      <List
        data={members}
        renderItem={({ item }) => (
          <Row avatar={item.displayName} title={memberName(item)} subtitle={followed(item)} />
        )}
        empty={
          <EmptyState
            icon={Users}
            title="Nobody yet"
            message="The show is one tap away for everyone who has this production open."
          />
        }
      />
    </Sheet>
  );
}
