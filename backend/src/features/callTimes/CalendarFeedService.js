import { randomUUID } from 'node:crypto';
import { isCalled } from '@wingcall/rules/company/calls.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { DAY_MS } from '@wingcall/rules/time.js';
import { Op } from 'sequelize';
import { hashSecret } from '../../services/IdentityService.js';
import { runIsolated } from '../../services/isolation/runIsolated.js';

// Folding the lines of a year's calls would hold up a GO, so a child process does it.
const WRITER = new URL('./writeCalendar.js', import.meta.url);
const KEEPS_PAST_MS = 90 * DAY_MS;

/** A person's calls at a private address: a row's id and its signature, so no table holds it. */
export function createCalendarFeedService({ database, sync, identity, limits, clock, settings }) {
  const { CalendarFeed, CallTime } = database.models;
  const spendRead = limits.define('calendar-feed', {
    points: 60,
    seconds: 3600,
    message: 'A calendar feed can be read 60 times an hour.',
  });
  const signatureOf = (feedId) => identity.sign('calendar-feed', feedId);

  async function addressFor({ productionId, userId }) {
    const feed = await CalendarFeed.findOne({ where: { productionId, userId } });
    return {
      url: feed && `${settings.publicUrl}/calendars/${feed.id}/${signatureOf(feed.id)}.ics`,
    };
  }

  return {
    addressFor,

    async open(viewer) {
      const { productionId, userId } = viewer;
      const feed = { id: randomUUID(), productionId, userId };
      await CalendarFeed.bulkCreate([feed], { ignoreDuplicates: true });
      return addressFor(viewer);
    },

    async revoke({ productionId, userId }) {
      await CalendarFeed.destroy({ where: { productionId, userId } });
    },

    /** An address does not come back to life when its owner rejoins. */
    async revokeForLeavers({ productionId, transaction }, pairs) {
      const leavers = pairs.filter(({ before, row }) => isActive(before) && !isActive(row));
      if (leavers.length === 0) return;
      const where = { productionId, userId: leavers.map(({ row }) => row.userId) };
      await CalendarFeed.destroy({ where, transaction });
    },

    async read({ feedId, signature }) {
      const isSigned = hashSecret(signature) === hashSecret(signatureOf(feedId));
      const feed = isSigned && (await CalendarFeed.findByPk(feedId, { raw: true }));
      if (!feed) throw new Refusal('not_found');
      await spendRead(feedId);

      const viewer = await identity.viewerOf(feed, feed.productionId);
      const { name } = await sync.get(viewer, 'productions', feed.productionId);
      const recent = await CallTime.findAll({
        where: {
          productionId: feed.productionId,
          at: { [Op.gte]: new Date(clock.now() - KEEPS_PAST_MS) },
        },
        attributes: { exclude: ['confirmedIds', 'previous', 'stamps'] },
        order: ['at', 'id'],
        raw: true,
      });
      const calls = recent.filter((call) => isCalled(call, viewer));
      const callsUrl = `${settings.appUrl}/p/${feed.productionId}/calls`;
      return runIsolated(WRITER, { name, calls, callsUrl });
    },
  };
}
