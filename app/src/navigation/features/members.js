import InviteStrip from '../../components/members/InviteStrip.js';
import { COMPANY_ROUTES } from '../../constants/routes/company.js';
import { MEMBER_ROUTES } from '../../constants/routes/members.js';
import DepartmentsScreen from '../../screens/members/DepartmentsScreen.js';
import InviteScreen from '../../screens/members/InviteScreen.js';
import MembersScreen from '../../screens/members/MembersScreen.js';

const { list, invite, departments } = MEMBER_ROUTES;

export default {
  aboveTabs: [InviteStrip],
  routes: [
    {
      name: list,
      path: 'company/members',
      title: 'Members',
      component: MembersScreen,
      keepsTabs: true,
      parent: COMPANY_ROUTES.tab,
    },
    {
      name: invite,
      path: 'invite',
      title: 'Invite people',
      component: InviteScreen,
      inProduction: true,
      parent: list,
    },
    {
      name: departments,
      path: 'departments',
      title: 'Departments',
      component: DepartmentsScreen,
      inProduction: true,
      parent: list,
    },
  ],
};
