import { deletionDate } from '@wingcall/rules/account/deletion.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { formatInZone } from '@wingcall/rules/zones.js';
import { html, mailPage } from '../../../services/mailLayout.js';
import { createCodeService } from '../../signIn/CodeService.js';
import { createProfileService } from '../ProfileService.js';

const OWNED_SQL = `
  SELECT productions.id, productions.name, productions.archived,
    count(others.id) = 0 AS "isAlone",
    coalesce(
      jsonb_agg(
        jsonb_build_object(
          'userId', others.id, 'displayName', others."displayName", 'role', others.role
        )
        ORDER BY others."displayName"
      ) FILTER (WHERE users.id IS NOT NULL AND users."deletionRequestedAt" IS NULL),
      '[]'
    ) AS successors
  FROM productions
  LEFT JOIN memberships others
    ON others."productionId" = productions.id AND others.status = 'active' AND others.id <> $1
  LEFT JOIN users ON users.id = others.id
  WHERE productions."ownerId" = $1
  GROUP BY productions.id
  ORDER BY productions.name`;

function scheduledMail(user, appUrl) {
  const when = formatInZone(deletionDate(user), 'UTC', 'D MMMM YYYY [at] HH:mm [UTC]');
  const news = `Your Wingcall account and personal data will be deleted on ${when}.`;
  const link = `${appUrl}/account/delete`;
  const body = html`<p>${news}</p>
    <p>Until then you can <a href="${link}">cancel the deletion</a> and lose nothing.</p>`;
  return {
    kind: 'account',
    subject: 'Your Wingcall data will be deleted',
    text: `${news}\n\nUntil then you can cancel the deletion and lose nothing:\n${link}\n`,
    html: mailPage({ heading: 'Deletion scheduled', body }),
  };
}

/** Asking for one's data to be deleted, and taking that back. */
export function createDeletionService(context) {
  const { database, notifier, clock, settings } = context;
  const profiles = createProfileService(context);
  const codes = createCodeService(context, {
    purpose: 'deletion',
    action: 'confirm that your Wingcall account and data should be deleted',
  });

  const ownedBy = (userId, transaction) => database.sql(OWNED_SQL, [userId], transaction);

  async function refuseOwner(userId, transaction) {
    if ((await ownedBy(userId, transaction)).length > 0) throw new Refusal('owns_productions');
  }

  return {
    describe: async (userId) => ({
      deletesAt: deletionDate(await profiles.get(userId)),
      ownedProductions: await ownedBy(userId),
    }),

    async sendCode(userId) {
      await refuseOwner(userId);
      await codes.send((await profiles.get(userId)).email);
    },

    async request(userId, code) {
      await codes.check((await profiles.get(userId)).email, code);
      return profiles.change(userId, async (user, transaction) => {
        if (user.deletionRequestedAt) return {};
        // The full lock waits for any write that is making this person an owner.
        await profiles.get(userId, { lock: true, transaction });
        await refuseOwner(userId, transaction);
        const patch = { deletionRequestedAt: new Date(clock.now()) };
        await notifier.email(userId, scheduledMail(patch, settings.appUrl), transaction);
        return patch;
      });
    },

    cancel: (userId) =>
      profiles.change(userId, (user) => {
        if (Date.parse(deletionDate(user)) <= clock.now()) throw new Refusal('deletion_under_way');
        return { deletionRequestedAt: null };
      }),
  };
}
