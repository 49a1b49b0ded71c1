import { useNavigator } from '../../hooks/useNavigator.js';
import { useProduction } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { Header } from '../kit/index.js';

/** The header of a screen beneath the Company tab. In an archive it says why the buttons have gone. */
export default function CompanyHeader({ detail, ...props }) {
  const navigator = useNavigator();
  const { name, archived } = useProduction();
  return (
    <Header
      subtitle={dotted(archived && 'Archived', detail || name)}
      onBack={navigator.back}
      {...props}
    />
  );
}
