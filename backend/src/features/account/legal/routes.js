import { LEGAL_PAGES } from '@wingcall/rules/account/legalPages.js';
import { ACCESS } from '../../../http/access.js';
import { deleteAccount } from './deleteAccount.js';
import { legalPage } from './layout.js';
import { privacy } from './privacy.js';
import { terms } from './terms.js';

const BODIES = { privacy, terms, deleteAccount };

export const legalRoutes = ({ settings }) =>
  Object.entries(LEGAL_PAGES).map(([name, { path, title }]) => ({
    method: 'GET',
    path,
    access: ACCESS.anyone,
    streams: true,
    handle: ({ response }) =>
      response.type('html').send(legalPage({ title, body: BODIES[name](settings) }, settings)),
  }));
