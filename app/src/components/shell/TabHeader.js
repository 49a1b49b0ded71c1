import { PRODUCTION_ROUTES } from '../../constants/routes/productions.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProduction } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { Header } from '../kit/index.js';

/** A tab's header, under the production's name, which leads back to all productions. */
export default function TabHeader(props) {
  const { name, archived } = useProduction();
  const navigator = useNavigator();
  const eyebrow = {
    title: dotted(archived && 'Archived', name),
    label: `${name}: switch production`,
    onPress: () => navigator.open(PRODUCTION_ROUTES.list),
  };
  return <Header eyebrow={eyebrow} {...props} />;
}
