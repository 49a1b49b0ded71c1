import { randomUUID } from 'node:crypto';
import { isCalled } from '@wingcall/rules/company/calls.js';
import { callTimes } from '@wingcall/rules/company/resources.js';
import { addDays, dateInZone, instantInZone } from '@wingcall/rules/zones.js';

const STAGE = 'Main stage';
const TECHNICAL = { departments: ['lighting', 'sound', 'video', 'stage'] };

/** `[days from today, hours, title, place, the rest]`. `who` and `confirmed` name sample people. */
const DIARY = [
  [-2, '10:00-17:00', 'Act 2 in the room', 'Rehearsal room', { departments: ['cast', 'stage'] }],
  [-1, '18:55', 'Half-hour call, first preview', 'Stage door'],
  [0, '14:00-16:00', 'Technical notes', STAGE, { ...TECHNICAL, confirmed: ['lucia', 'kofi'] }],
  [
    0,
    '18:00-18:25',
    'Gangway and rope call',
    STAGE,
    {
      who: ['rosa', 'theo', 'dafydd', 'imogen'],
      movedFrom: '18:30',
      confirmed: ['theo'],
      note: 'Show shoes, please. We walk it at half speed, then once in show light.',
    },
  ],
  [
    0,
    '18:55',
    'Half-hour call, second preview',
    'Stage door',
    { confirmed: ['lucia', 'rosa', 'theo', 'priya', 'wen'] },
  ],
  [
    1,
    '11:00-13:00',
    'Band call',
    'Orchestra pit',
    {
      departments: ['band', 'sound'],
      who: ['rosa'],
      movedFrom: '10:30',
      confirmed: ['priya'],
      note: 'The finale comes down a tone. New parts are on the stands.',
    },
  ],
  [
    1,
    '12:30-13:15',
    'Oilskin fitting',
    'Wardrobe',
    { who: ['rosa', 'dafydd'], confirmed: ['rosa', 'dafydd'] },
  ],
  [
    2,
    '15:00-16:00',
    'Press photographs',
    STAGE,
    { roles: ['cast', 'stageManager'], confirmed: ['rosa'], note: 'Act 1 costume.' },
  ],
  [3, '10:00-12:00', 'Projector line-up', STAGE, { departments: ['video'], isCancelled: true }],
  [
    4,
    '18:25',
    'Half-hour call, press night',
    'Stage door',
    { confirmed: ['helen', 'rosa', 'kofi'], note: 'Curtain is early, at 19:00.' },
  ],
];
const WEEKLY = ['10:00-12:00', 'Vocal and dance clean-up', 'Rehearsal room'];
const WEEKS = 4;

export async function seedCallTimes({ context, productionId, people }) {
  const idsOf = (keys = []) => keys.map((key) => people[key].userId);
  const series = { seriesId: randomUUID(), roles: ['cast', 'musician'] };
  const weekly = Array.from({ length: WEEKS }, (_, week) => [6 + week * 7, ...WEEKLY, series]);

  await context.sync.write({ productionId }, async (change) => {
    const { timeZone } = await change.load('productions', productionId);
    const today = dateInZone(change.now, timeZone);

    function toCall([days, hours, title, place, { who, confirmed, movedFrom, ...rest } = {}]) {
      const instantOf = (time) => instantInZone(addDays(today, days), time, timeZone);
      const [at, endsAt = null] = hours.split('-').map(instantOf);
      const call = callTimes.build({ title, place, at, endsAt, memberIds: idsOf(who), ...rest });
      const called = Object.keys(people).filter((key) => isCalled(call, people[key]));
      return {
        ...call,
        ...(movedFrom && { version: 2, previous: { at: instantOf(movedFrom) } }),
        confirmedIds: idsOf(days < 0 ? called : ['imogen', ...(confirmed ?? [])]),
      };
    }
    await change.insertMany('call-times', [...DIARY, ...weekly].map(toCall));
  });
}
