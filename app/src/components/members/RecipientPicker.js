import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDepartments, useTable } from '../../hooks/useProduction.js';
import { departmentOptions } from '../../utils/options.js';
import { memberName } from '../../utils/wording.js';
import { Button, Labelled, Picker, Stack } from '../kit/index.js';
import PeopleSheet from './PeopleSheet.js';

/** Chooses departments and people. `value` is `{ userIds, departments }`. */
export default function RecipientPicker({ label, value, onChange, error }) {
  const departments = useDepartments();
  const members = useTable('members');
  const [isChoosing, setIsChoosing] = useState(false);

  const handlePeople = (userIds) => onChange({ ...value, userIds });

  return (
    <Labelled error={error}>
      <Stack>
        {departments.length > 0 && (
          <Picker
            multiple
            label={label}
            options={departmentOptions(departments)}
            value={value.departments}
            onChange={(keys) => onChange({ ...value, departments: keys })}
          />
        )}
        {value.userIds.length > 0 && (
          <Picker
            multiple
            label="People"
            options={value.userIds.map((id) => ({ value: id, label: memberName(members.get(id)) }))}
            value={value.userIds}
            onChange={handlePeople}
          />
        )}
        <Button
          compact
          kind="secondary"
          icon={UserPlus}
          title="Choose people"
          onPress={() => setIsChoosing(true)}
          style={styles.choose}
        />
      </Stack>
      {isChoosing && (
        <PeopleSheet
          value={value.userIds}
          onChange={handlePeople}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ choose: { alignSelf: 'flex-start' } });
