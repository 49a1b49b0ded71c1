import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';
import { Button, EmptyState, Header, Page, Row, Screen } from '../../components/kit/index.js';
import DepartmentSheet from '../../components/members/DepartmentSheet.js';
import { useMembers } from '../../hooks/members/useMembers.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useDepartments } from '../../hooks/useProduction.js';
import { countOf, dotted } from '../../utils/wording.js';

/** A production's departments, which admins add, rename and remove. */
export default function DepartmentsScreen() {
  const navigator = useNavigator();
  const departments = useDepartments();
  const members = useMembers();
  const { canAdminister } = useAbilities();
  const [editing, setEditing] = useState(null);

  const sizeOf = ({ key }) => members.filter((member) => member.departments.includes(key)).length;
  const add = canAdminister && (
    <Button icon={Plus} title="New department" onPress={() => setEditing({})} />
  );

  return (
    <Screen>
      <Header title="Departments" onBack={navigator.back} />
      {departments.length > 0 ? (
        <Page gap="sm" footer={add}>
          {departments.map((department) => (
            <Row
              key={department.key}
              avatar={department.name}
              title={department.name}
              subtitle={dotted(
                countOf(sizeOf(department), 'person', 'people'),
                department.prefix && `${department.prefix} cues`
              )}
              onPress={canAdminister ? () => setEditing({ department }) : undefined}
            />
          ))}
        </Page>
      ) : (
        <EmptyState
          icon={Shapes}
          title="No departments"
          message="A department gathers people for cues, calls, notes and chat."
        >
          {add}
        </EmptyState>
      )}
      {editing && <DepartmentSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
