import { GRACE_DAYS, WHAT_GOES, WHAT_STAYS } from '@wingcall/rules/account/deletion.js';
import { html } from '../../../services/mailLayout.js';
import { bullets } from './layout.js';

export const deleteAccount = ({ appUrl }) => html`
  <ol>
    <li>
      In the app, open Account and choose “Delete my data”. Without the app,
      <a href="${appUrl}/account/delete">do the same in this browser</a>.
    </li>
    <li>
      Transfer each production that you own to another admin, or delete one that only you are in.
    </li>
    <li>Enter the code that is emailed to you.</li>
  </ol>
  <p>
    For ${GRACE_DAYS} days nothing is removed, and you can cancel on the same screen. After that the
    deletion cannot be undone.
  </p>
  <p>
    If you cannot sign in, write to the operator from the account’s address. The same ${GRACE_DAYS}
    days apply.
  </p>
  <h2>What goes</h2>
  ${bullets(WHAT_GOES)}
  <h2>What stays with the company</h2>
  ${bullets(WHAT_STAYS)}
  <p>
    Your work is then credited to “Former member”. Reports that you made about messages stay for the
    admins, without your name or comment. Wingcall cannot recall email that was already sent, or
    change the operator’s backups: ask the operator how long those are kept.
  </p>
`;
