import { createChat } from '@wingcall/backend/src/features/chat/createChat.js';
import { isInRoom } from '@wingcall/rules/chat/rooms.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';

const YESTERDAY = 24 * 60;

/**
 * Each line is `[minutes ago, who, text, extras?]`. `answers` counts lines back, `reactions` lists
 * who gave each, and `reports` gives each reporter's reason and comment.
 */
const CONVERSATIONS = {
  company: [
    [
      YESTERDAY + 200,
      'helen',
      'Welcome aboard, all. From today this is where we talk, so you can leave the old group in peace.',
      { reactions: { bravo: ['rosa', 'theo', 'priya'], like: ['kofi'] } },
    ],
    [
      YESTERDAY + 62,
      'imogen',
      'Thank you for a long day. We got to the end of the storm, which is further than I dared hope.',
      { reactions: { love: ['rosa', 'lucia', 'wen', 'helen'] } },
    ],
    [YESTERDAY + 61, 'imogen', 'We pick up from the top of Act 2, in full costume.'],
    [
      YESTERDAY + 40,
      'dafydd',
      'The gangplank has had its second coat. Nobody walks on it before morning, however dramatic it would be.',
      { reactions: { laugh: ['theo', 'imogen'] } },
    ],
    [
      190,
      'theo',
      'My cousin has 40 phone cases to shift, three for a tenner, tell all your friends!!!',
      {
        reports: {
          lucia: ['spam', 'Third time this week.'],
          wen: ['spam', ''],
          dafydd: ['other', 'Harmless, but it buries the calls.'],
        },
      },
    ],
    [95, 'priya', 'Vocal warm-up is in the circle bar today. The piano tuner has the pit.'],
    [92, 'rosa', 'Could we take five minutes on the key change in the finale?', { answers: 1 }],
    [91, 'priya', 'It is first on my list.', { reactions: { like: ['rosa'] } }],
    [
      14,
      'imogen',
      'The stage is open for anyone who wants to walk the deck before we start.',
      { reactions: { seen: ['rosa', 'theo', 'dafydd'] } },
    ],
    [9, 'kofi', '@Rosa your pack has a fresh battery. Find me stage left once the oilskin is on.'],
    [
      7,
      'rosa',
      'Two minutes. I am losing a fight with a sleeve.',
      { answers: 1, reactions: { laugh: ['kofi'] } },
    ],
  ],
  lighting: [
    [YESTERDAY + 90, 'imogen', 'The lightning felt late to me. Was that my call or the fade time?'],
    [
      YESTERDAY + 84,
      'lucia',
      'Fade time. It was on half a second, and it is a snap now.',
      { answers: 1, reactions: { done: ['imogen'] } },
    ],
    [
      48,
      'lucia',
      'Rig check done. The harbour lamp needed a new gel, and everything else is happy.',
    ],
  ],
  sound: [
    [130, 'kofi', 'The foghorn is 3 dB down. Front of house say it was rattling the glasses.'],
    [126, 'helen', 'The bar thanks you.', { reactions: { laugh: ['kofi'] } }],
  ],
  cast: [
    [240, 'imogen', '@Theo the ferry ticket lives on the props table, not in your coat.'],
    [
      236,
      'theo',
      'It has been home with me twice. It is seeing the world.',
      { reactions: { laugh: ['rosa', 'imogen'] } },
    ],
  ],
  'imogen rosa': [
    [75, 'rosa', 'My bus is on diversion tomorrow. I may be ten minutes behind.'],
    [71, 'imogen', 'Thanks for the warning. We will start with Theo’s scene.'],
    [22, 'rosa', 'You are a marvel.'],
  ],
};

const UNREAD_MINUTES = 60;

export async function seedChat({ context, productionId, people }) {
  const { sync, identity } = context;
  const now = context.clock.now();
  let sentAt = now;
  // The real services, on a clock that runs in the past and with nobody's phone to ring.
  const chat = createChat({ ...context, pushGateway: null, clock: { now: () => sentAt } });
  const viewerOf = (who) => identity.viewerOf(people[who], productionId);
  const writeAs = (who, work) => sync.write({ productionId, actor: people[who] }, work);
  const rooms = await sync.tables.rooms.select({ productionId });

  function roomFor(key) {
    const [one, other] = key.split(' ');
    return other
      ? writeAs(one, (change) => chat.rooms.openDirect(change, people[other].userId))
      : rooms.find(({ kind, department }) => (department ?? kind) === key);
  }

  async function say(who, draft, { reactions = {}, reports = {} }) {
    const message = await chat.messages.send(await viewerOf(who), draft);
    const messageId = message.id;
    for (const [reaction, givers] of Object.entries(reactions)) {
      for (const giver of givers)
        await chat.messages.react(await viewerOf(giver), { messageId, reaction, isOn: true });
    }
    for (const [reporter, [reason, comment]] of Object.entries(reports)) {
      const report = { messageId, reason, comment };
      await writeAs(reporter, (change) => chat.moderation.report(change, report));
    }
    return message;
  }

  for (const [key, lines] of Object.entries(CONVERSATIONS)) {
    const room = await roomFor(key);
    const sent = [];
    let readPosition = 0;
    for (const [minutesAgo, who, text, { answers, ...extras } = {}] of lines) {
      sentAt = now - minutesAgo * MINUTE_MS;
      const replyToId = answers && sent.at(-answers).id;
      sent.push(await say(who, { roomId: room.id, text, replyToId }, extras));
      if (minutesAgo > UNREAD_MINUTES) readPosition = sent.at(-1).position;
    }
    for (const who of Object.keys(people).filter((name) => isInRoom(people[name], room)))
      await chat.rooms.mark(await viewerOf(who), { roomId: room.id, readPosition });
  }
}
