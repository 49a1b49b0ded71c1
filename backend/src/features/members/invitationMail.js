import { invitedAs } from '@wingcall/rules/company/members.js';
import { html, mailPage } from '../../services/mailLayout.js';
import { linkButton } from '../../services/mailParts.js';

/** The same words go to every address, whether or not it has an account. */
export function invitationMail({ production, invited, inviterName, link }) {
  const lead = `${inviterName || 'An admin'} has invited you to join ${production.name} on Wingcall, where the company keeps its calls, notes, script and cues.`;
  const part = `You would join as: ${invitedAs(invited, production.departments)}`;
  const advice = `Sign in with ${invited.email} to accept. If you did not expect this, ignore it.`;

  const body = html`<p>${lead}</p>
    <p>${part}</p>
    ${linkButton('Open the invitation', link)}
    <p style="color:#475569;font-size:14px">${advice}</p>`;
  return {
    subject: `Join ${production.name} on Wingcall`,
    text: `${[lead, part, link, advice].join('\n\n')}\n`,
    html: mailPage({ heading: production.name, body }),
  };
}
