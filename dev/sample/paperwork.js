import { notes } from '@wingcall/rules/notes/resources.js';
import { withResponse } from '@wingcall/rules/notes/responses.js';
import { incidents, reports, reportSections } from '@wingcall/rules/reports/resources.js';
import { addressedMembers } from '@wingcall/rules/reports/templates.js';
import { HOUR_MS, parseDuration } from '@wingcall/rules/time.js';
import { addDays, dateInZone, instantInZone } from '@wingcall/rules/zones.js';

const CREW = ['lighting', 'sound', 'video', 'stage', 'wardrobe'];

// A timing is [kind, label, start, end, stopwatch], and an incident is [type, time, text].
const REPORTS = [
  {
    template: 'rehearsal',
    title: 'Rehearsal 18: technical',
    daysAgo: 5,
    toDepartments: CREW,
    timings: [
      ['work', 'Act 1, cue to cue', '10:05', '13:10'],
      ['interval', 'Lunch', '13:10', '14:10'],
      ['work', 'Act 2, cue to cue', '14:15', '17:50'],
    ],
    body: 'Worked every cue up to the bows. The move from quay to saloon now takes **35 seconds**, down from 50.\n\nStill to do:\n\n1. Bows and the play-out\n2. The quick change at full speed',
    incidents: [['absence', '10:20', 'Theo was 15 minutes late after a cancelled train.']],
    sections: {
      lighting: '- LX 7.5 added, to restore dusk after the button\n- The festoon sags stage left',
      stage: 'The gangway needs glow tape on *both* edges before the dress.',
    },
  },
  {
    template: 'performance',
    title: 'Performance 1',
    daysAgo: 2,
    toDepartments: [...CREW, 'cast', 'band'],
    timings: [
      ['act', 'Act 1', '19:36', '20:33', '57:12'],
      ['interval', 'Interval', '20:33', '20:55', '22:05'],
      ['act', 'Act 2', '20:55', '21:44', '48:40'],
    ],
    body: 'First preview, to a house of 212. We went up six minutes late for the box office queue.',
    incidents: [['audience', '20:12', 'A phone rang in row F during Count the Buoys.']],
    sections: {
      sound: 'The horn in **SQ 6** made the front row jump, which the director would like to keep.',
      cast: 'Thank you all. Please keep the stage right wing clear for the hut.',
    },
  },
  {
    template: 'performance',
    title: 'Performance 2',
    daysAgo: 1,
    toDepartments: [...CREW, 'cast', 'band'],
    timings: [
      ['act', 'Act 1', '19:32', '20:31', '58:46'],
      ['hold', 'Hold at On deck: revolve', '20:04', '20:07', '2:50'],
      ['interval', 'Interval', '20:31', '20:51', '20:10'],
      ['act', 'Act 2', '20:51', '21:39', '47:55'],
    ],
    body: 'A tighter show, to a house of 248. *Two Sugars* stopped it for half a minute, so expect that again.',
    incidents: [
      [
        'technical',
        '20:04',
        'The revolve stopped short of its mark. A spoon had fallen into the track.',
      ],
      [
        'injury',
        '21:10',
        'Rosa grazed a shin on the saloon stair. It was cleaned and dressed, and she carried on.',
      ],
    ],
    sections: {
      lighting:
        '- **LX 17** came up on an empty deck because of the hold\n- The second porthole flickers',
      sound: '- Nell’s mic crackled through the dance break\n- **SQ 8** is lost under the band',
      stage: 'Count the spoons back in before the revolve moves: there are **twelve**.',
      wardrobe: 'Arlo’s left cuff caught in the bicycle wheel and needs a stitch.',
      band: 'Please vamp at bar 40 until the laugh settles.',
    },
  },
  {
    template: 'rehearsal',
    title: 'Rehearsal 19',
    daysAgo: 0,
    timings: [
      ['work', 'Revolve and deck', '14:00', '15:20'],
      ['interval', 'Break', '15:20', '15:35'],
      ['work', 'Dance break', '15:35', ''],
    ],
    body: 'Ran the change to the deck five times with no stop.',
    incidents: [],
    sections: { video: 'The stars in **VQ 6** could arrive a little later.' },
  },
];

// `to` holds departments and people. `cue` is a card's type and number.
const NOTES = [
  {
    from: 'imogen',
    to: ['lighting'],
    cue: ['light', '7.5'],
    text: 'Could the restore take 6 seconds instead of 4? The applause is still going.',
    hoursAgo: 44,
    answers: { lucia: 'done' },
  },
  {
    from: 'imogen',
    to: ['cast'],
    text: 'Every spoon goes back on the tray before you leave the saloon, please.',
    hoursAgo: 20,
    answers: { theo: 'acknowledged' },
  },
  {
    from: 'imogen',
    to: ['sound'],
    cue: ['sound', '8'],
    text: 'The urn is lost under the band. A little more level, or move it a bar earlier.',
    hoursAgo: 19,
  },
  {
    from: 'imogen',
    to: ['lighting', 'video'],
    cue: ['light', '17'],
    text: 'I will now wait for Dafydd’s “locked” before I call this, so expect a longer standby.',
    hoursAgo: 18,
    answers: { wen: 'acknowledged' },
  },
  {
    from: 'priya',
    to: ['rosa'],
    text: 'Take the breath before the last verse of Count the Buoys. We will wait for you.',
    hoursAgo: 5,
  },
  {
    from: 'kofi',
    to: ['imogen', 'rosa'],
    text: 'Nell has a new mic cable. I need five minutes on stage before the half to check it.',
    hoursAgo: 2,
    answers: { rosa: 'acknowledged' },
  },
  {
    from: 'dafydd',
    to: ['helen', 'imogen'],
    text: 'A brush strip round the revolve would keep things out of the track. May I order one?',
    hoursAgo: 1,
  },
];

async function seedReport(change, { people, members, timeZone }, sample) {
  const { template, title, body, daysAgo, toDepartments } = sample;
  const date = addDays(dateInZone(change.now, timeZone), -daysAgo);
  const addressing = { recipientIds: [people.helen.userId], toDepartments };
  const readers = toDepartments && addressedMembers(addressing, members);
  const published = readers && {
    ...addressing,
    status: 'published',
    publishedAt: instantInZone(date, '22:30', timeZone),
    readerIds: readers.map(({ userId }) => userId),
    delivery: {
      sent: readers.length,
      waiting: 0,
      isRetrying: false,
      declinedIds: [],
      failedIds: [],
    },
  };
  const timings = sample.timings.map(([kind, label, start, end, stopwatch = '']) => ({
    ...{ kind, label, start, end },
    durationSec: parseDuration(stopwatch),
  }));

  const values = { template, title, date, body, timings, ...published };
  const { id: reportId } = await change.insert('reports', reports.build(values, people.imogen));
  await change.insertMany(
    'incidents',
    sample.incidents.map(([type, time, text]) => incidents.build({ reportId, type, time, text }))
  );
  await change.insertMany(
    'report-sections',
    Object.entries(sample.sections).map(([department, text]) =>
      reportSections.build({ reportId, department, text })
    )
  );
}

function noteFrom({ from, to, cue, text, hoursAgo, answers = {} }, { people, cards, now }) {
  const ago = (hours) => new Date(Date.parse(now) - hours * HOUR_MS).toISOString();
  const card = cue && cards.find(({ type, cueNumber }) => type === cue[0] && cueNumber === cue[1]);
  const values = {
    text,
    createdAt: ago(hoursAgo),
    toUserIds: to.filter((key) => people[key]).map((key) => people[key].userId),
    toDepartments: to.filter((key) => !people[key]),
    ...(card && { cardId: card.id, beatId: card.beatId }),
  };
  const note = notes.build(values, people[from]);
  for (const [key, status] of Object.entries(answers)) {
    const response = { userId: people[key].userId, status, at: ago(hoursAgo - 0.5) };
    Object.assign(note, withResponse(note, response));
  }
  return note;
}

export const seedPaperwork = ({ context, productionId, people }) =>
  context.sync.write({ productionId }, async (change) => {
    const { timeZone } = await change.find('productions', productionId);
    const members = await change.list('members');
    const cards = await change.list('cards');
    for (const sample of REPORTS) await seedReport(change, { people, members, timeZone }, sample);
    await change.insertMany(
      'notes',
      NOTES.map((sample) => noteFrom(sample, { people, cards, now: change.now }))
    );
  });
