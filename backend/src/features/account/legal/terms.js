import { LEGAL_PAGES } from '@wingcall/rules/account/legalPages.js';
import { html } from '../../../services/mailLayout.js';

export const terms = () => html`
  <p>These terms are between you and the operator of this server. Signing in accepts them.</p>
  <h2>Safety</h2>
  <p>
    Wingcall shows cues and fires no equipment. A network or a device can fail at any moment. Call
    flying, automation, pyrotechnics and anything else that could hurt someone by voice or by wired
    cue lights.
  </p>
  <h2>Your account</h2>
  <p>
    Use an email address of your own. Keep sign-in codes to yourself, approve only your own devices,
    and sign out any device that you lose.
  </p>
  <h2>What you add</h2>
  <p>
    It remains yours, or its author’s. You allow the operator to store it and show it to the people
    whom you share it with. Add scripts, music and recordings only if you have the right to share
    them with your company. Work that you share with a production stays with it when you leave.
  </p>
  <h2>Conduct</h2>
  <p>
    Abuse, harassment, spam and unlawful content are not allowed. You can report a message or block
    its sender. A production’s admins review reports, and can remove a message, silence its sender
    for a time, or remove them from the production.
  </p>
  <h2>The service</h2>
  <p>
    It is provided as it is, with no promise that it will always be available, as far as the law
    allows. Keep a printed cue sheet for each performance. The operator may close the account of
    anyone who breaks these terms, and you may
    <a href="${LEGAL_PAGES.deleteAccount.path}">delete your account</a> at any time.
  </p>
`;
