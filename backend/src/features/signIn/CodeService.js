import { randomInt } from 'node:crypto';
import { Refusal } from '@wingcall/rules/errors.js';
import { attemptCode, issueCode, newCode, NO_CHALLENGE, SIGN_IN } from '@wingcall/rules/signIn.js';
import { DAY_MS, MINUTE_MS } from '@wingcall/rules/time.js';
import { Op } from 'sequelize';
import { html, mailPage } from '../../services/mailLayout.js';

function codeMail(code, action) {
  const lead = `Enter this code to ${action}:`;
  const advice = `It works for ${SIGN_IN.codeLifeMs / MINUTE_MS} minutes. If you did not ask for it, ignore this email.`;
  const body = html`<p>${lead}</p>
    <p style="font-size:36px;font-weight:800;letter-spacing:8px;margin:0">${code}</p>
    <p>${advice}</p>`;
  return {
    subject: `${code} is your Wingcall code`,
    text: `${lead}\n\n${code}\n\n${advice}\n`,
    html: mailPage({ heading: 'Your code', body }),
  };
}

export const forgetOldChallenges = ({ database, clock }) =>
  database.models.CodeChallenge.destroy({
    where: { updatedAt: { [Op.lt]: new Date(clock.now() - DAY_MS) } },
  });

/** Emailed one-time codes. Each `purpose` has its own codes and lockout. */
export function createCodeService(
  { database, identity, clock, mailSender, logger },
  { purpose, action }
) {
  const { CodeChallenge } = database.models;
  const hashOf = (email, code) => identity.sign(purpose, email, code);

  /** Locks the address's row, so that guesses sent together are all counted. */
  const withChallenge = (email, step) =>
    database.transaction(async (transaction) => {
      const key = identity.sign(purpose, email);
      const updatedAt = new Date(clock.now());
      await CodeChallenge.bulkCreate([{ key, challenge: NO_CHALLENGE, updatedAt }], {
        ignoreDuplicates: true,
        transaction,
      });
      const row = await CodeChallenge.findByPk(key, { lock: true, transaction });
      const { challenge, refusal } = step(row.challenge, clock.now());
      await row.update({ challenge, updatedAt }, { transaction });
      return refusal;
    });

  return {
    // Sent at once and not as a job, since a queued job would hold the code in clear.
    async send(email) {
      const code = newCode(randomInt);
      await withChallenge(email, (challenge, now) => ({
        challenge: issueCode(challenge, hashOf(email, code), now),
      }));
      try {
        await mailSender.send({ to: email, ...codeMail(code, action) });
      } catch (error) {
        logger.error(
          { code: error.code, responseCode: error.responseCode },
          'A code could not be mailed'
        );
        await withChallenge(email, (challenge) => ({ challenge: { ...challenge, sentAt: 0 } }));
        throw new Refusal('mail_failed');
      }
    },

    async check(email, code) {
      const refusal = await withChallenge(email, (challenge, now) =>
        attemptCode(challenge, hashOf(email, code), now)
      );
      if (refusal) throw refusal;
    },
  };
}
