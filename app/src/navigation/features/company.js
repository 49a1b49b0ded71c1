import Users from 'lucide-react-native/icons/users';
import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { useCompanyBadge } from '../../hooks/company/useCompanyBadge.js';
import CallScreen from '../../screens/callTimes/CallScreen.js';
import CallTimesScreen from '../../screens/callTimes/CallTimesScreen.js';
import CompanyScreen from '../../screens/company/CompanyScreen.js';

const { tab, calls, call } = COMPANY_ROUTES;

const isPerformer = ({ role }) => role === 'cast' || role === 'musician';

export default {
  routes: [
    {
      name: tab,
      path: 'company',
      component: CompanyScreen,
      tab: { label: 'Company', icon: Users, useBadge: useCompanyBadge, landsFor: isPerformer },
    },
    {
      name: calls,
      path: 'company/calls',
      title: 'Call times',
      component: CallTimesScreen,
      keepsTabs: true,
      parent: tab,
    },
    {
      name: call,
      path: 'calls/:callId',
      title: 'Call',
      component: CallScreen,
      inProduction: true,
      parent: calls,
    },
  ],
};
