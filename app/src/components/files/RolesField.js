import { isSharedWith } from '@wingcall/rules/files/access.js';
import { ROLE_NAMES } from '@wingcall/rules/roles.js';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useViewer } from '../../hooks/useProduction.js';
import { optionsFrom } from '../../utils/options.js';
import { Banner, Picker } from '../kit/index.js';

const EVERYONE = 'everyone';
const OPTIONS = optionsFrom({ [EVERYONE]: 'Everyone', ...ROLE_NAMES });

/** Chooses a file's `allowedRoles`, and warns someone who is about to hide it from themselves. */
export default function RolesField({ value, onChange, error, uploadedBy }) {
  const viewer = useViewer();
  const isOpen = value.length === 0;
  const losesSight = uploadedBy && !isSharedWith(viewer, { allowedRoles: value, uploadedBy });

  function handleChange(chosen) {
    onChange(chosen.at(-1) === EVERYONE ? [] : chosen.filter((role) => role !== EVERYONE));
  }

  return (
    <>
      <Picker
        multiple
        label="Visible to"
        hint={isOpen ? 'Everyone in the production.' : 'Only these roles, and whoever uploaded it.'}
        options={OPTIONS}
        value={isOpen ? [EVERYONE] : value}
        onChange={handleChange}
        error={error}
      />
      {losesSight && (
        <Banner
          icon={EyeOff}
          message="Your own role is not chosen, so you will no longer see this file."
        />
      )}
    </>
  );
}
