import { LEGAL_PAGES } from '@wingcall/rules/account/legalPages.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useStore.js';

/** The `{ role, title, onPress }` of a link to the server's `privacy` page, and to its `terms`. */
export function useLegalLinks() {
  const { api, links } = useServices();
  const [open] = useAction((path) => links.openOutside(api.baseUrl + path));
  const linkTo = ({ title, path }) => ({ role: 'link', title, onPress: () => open(path) });
  return { privacy: linkTo(LEGAL_PAGES.privacy), terms: linkTo(LEGAL_PAGES.terms) };
}
