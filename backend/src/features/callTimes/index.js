import { ACCESS } from '../../http/access.js';
import { createCalendarFeedService } from './CalendarFeedService.js';
import { createCallNoticeService } from './CallNoticeService.js';
import { createCallService } from './CallService.js';

export default function createCallTimesFeature(context) {
  const { sync } = context;
  const { followMembers, forgetConfirmations, ...callHooks } = createCallService(
    createCallNoticeService(context)
  );
  const feeds = createCalendarFeedService(context);

  sync.hook('call-times', callHooks);
  sync.hook('members', { written: followMembers, erasing: forgetConfirmations });
  sync.hook('members', { written: feeds.revokeForLeavers });

  const ownFeed = (method, action) => ({
    method,
    path: '/productions/:productionId/calendar-feed',
    access: ACCESS.member,
    handle: ({ viewer }) => action(viewer),
  });

  return {
    routes: [
      ownFeed('GET', feeds.addressFor),
      ownFeed('POST', feeds.open),
      ownFeed('DELETE', feeds.revoke),
      {
        method: 'GET',
        path: '/calendars/:feedId/:signature.ics',
        access: ACCESS.anyone,
        streams: true,
        async handle({ params, response }) {
          const calendar = await feeds.read(params);
          response.type('text/calendar').send(calendar);
        },
      },
    ],
  };
}
