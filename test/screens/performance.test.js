import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { applyEvent, beatFrame, newShow } from '@wingcall/rules/show/showState.js';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Dimensions } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { press, renderApp, row, settle, type } from './support/renderApp.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const runsheet = row('runsheets', { title: 'Full show' });
const beats = ['Preset', 'Storm'].map((title, order) =>
  row('beats', { runsheetId: runsheet.id, title, order })
);
const cards = [
  row('cards', { beatId: beats[0].id, type: 'sound', cueNumber: '19A', text: 'Thunder' }),
  row('cards', { beatId: beats[1].id, type: 'sound', cueNumber: '20' }),
];
const session = row('sessions', {
  runsheetId: runsheet.id,
  title: runsheet.title,
  callerId: 'someone',
  endedAt: null,
});
const rows = { runsheets: [runsheet], beats, cards };

const nextArmed = () =>
  waitFor(() => expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled());

const usualWindow = Dimensions.get('window');
beforeEach(() => Dimensions.set({ window: usualWindow }));
afterEach(() => jest.spyOn(performance, 'now').mockImplementation(Date.now));

test('a stage manager calls and ends a show with no network, on a screen that stays lit', async () => {
  await renderApp({ path: `show/${runsheet.id}`, rows });
  await press(/^Start performance/);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  await nextArmed();
  await press('Next');
  expect(screen.getByRole('heading', { name: 'Preset' })).toBeOnTheScreen();

  await press('Mark');
  await press('Add words');
  await type('What happened', 'Late on the tabs');
  for (const name of ['Save', 'Show options', 'End the show', 'End']) await press(name);
  expect(screen.getByText('Late on the tabs')).toBeOnTheScreen();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});

test('with no network, a show left running does not stop the next, which Past runs then lists', async () => {
  const { services } = await renderApp({ path: 'show', rows: { ...rows, sessions: [session] } });
  await settle(() => services.socket.emit('link', 'stale'));
  await press(/^Performance live/);
  for (const name of ['Start a new performance here', 'Start']) await press(name);
  await nextArmed();
  for (const name of ['Next', 'Show options', 'End the show', 'End', 'Back']) await press(name);
  await press(/^Past runs/);
  await press(/Sam Stage/);
  expect(await screen.findByText(/^Kept on this device/)).toBeOnTheScreen();
});

test('a thumb that Next arrives under, as the keyboard closes, gives no GO', async () => {
  await renderApp({ path: `show/${runsheet.id}`, rows });
  KeyboardEvents.addListener.mockClear();
  await press(/^Start performance/);
  await nextArmed();
  const closedAt = performance.now();
  const now = jest.spyOn(performance, 'now').mockReturnValue(closedAt);

  const [, handleHide] = KeyboardEvents.addListener.mock.calls.find(
    ([name]) => name === 'keyboardWillHide'
  );
  handleHide();
  await press('Next');
  expect(screen.getByRole('heading', { name: 'Top of the show' })).toBeOnTheScreen();

  now.mockReturnValue(closedAt + 500);
  await press('Next');
  expect(screen.getByRole('heading', { name: 'Preset' })).toBeOnTheScreen();
});

test.each([
  ['large text', 2, 1],
  ['a crowded beat', 1, 6],
])(
  'with %s, a small phone shows the numbers to call, and their text a tap away',
  async (_, fontScale, length) => {
    Dimensions.set({ window: { ...usualWindow, width: 360, height: 640, fontScale } });
    const crowd = Array.from({ length }, (_, order) =>
      row('cards', {
        beatId: beats[0].id,
        type: 'light',
        cueNumber: `${order}`,
        text: 'Wash',
        order,
      })
    );
    await renderApp({ path: `show/${runsheet.id}`, rows: { ...rows, cards: crowd } });
    await press(/^Start performance/);
    await nextArmed();
    expect(screen.getAllByText(/^LX \d$/)).toHaveLength(length);
    expect(screen.queryByText('Wash')).toBeNull();

    await press(/^LX 0/);
    expect(await screen.findAllByText('Wash')).toHaveLength(length);
  }
);

test('the current cues shrink to lines, then numbers, as the desk fills', async () => {
  Dimensions.set({ window: { ...usualWindow, fontScale: 1 } });
  const rain = row('cards', { beatId: beats[0].id, type: 'video', cueNumber: '6', order: 1 });
  await renderApp({ path: `show/${runsheet.id}`, rows: { ...rows, cards: [...cards, rain] } });
  await press(/^Start performance/);
  await nextArmed();
  await press('Next');
  const leaveRoom = (height) =>
    fireEvent(screen.getByLabelText('Current cues'), 'layout', {
      nativeEvent: { layout: { width: 328, height } },
    });

  await leaveRoom(150);
  expect(screen.getAllByLabelText('Cue')).toHaveLength(2);
  await leaveRoom(90);
  expect(screen.getByText('Thunder')).toHaveProp('numberOfLines', 1);
  await leaveRoom(44);
  expect(screen.getByLabelText('Current cues')).toHaveTextContent('SQ 19AVQ 6');
  await press(/^SQ 19A/);
  expect(await screen.findByText('Thunder')).toBeOnTheScreen();
});

test('a follower is stood by, feels the GO once, and is told when the link goes', async () => {
  const { services } = await renderApp({
    path: `live/${session.id}`,
    role: 'crew',
    departments: ['sound'],
    rows: { ...rows, sessions: [session] },
  });
  let moment = Date.now();
  services.clock.now = () => moment;
  let show = newShow({ userId: 'someone', deviceId: 'theirs' });
  async function hear(event) {
    const before = event && show;
    if (event) show = applyEvent(show, { ...event, at: new Date(moment).toISOString() });
    await settle(() => services.socket.emit('beat', beatFrame(session.id, show, before)));
  }

  await hear();
  await hear({ type: 'standby', beatIds: [beats[0].id] });
  expect(screen.getByText('Standby · next beat')).toBeOnTheScreen();
  Haptics.impactAsync.mockClear();
  await hear({ type: 'next', kind: 'next', beatId: beats[0].id });
  expect(screen.getByText('GO SQ 19A')).toBeOnTheScreen();

  moment += 1_500;
  await hear({ type: 'standby', beatIds: [beats[1].id] });
  await hear({ type: 'standby', beatIds: [] });
  expect(screen.getByText('Cancelled · SQ 20')).toBeOnTheScreen();
  expect(screen.queryByText(/^GO /)).toBeNull();
  expect(Haptics.impactAsync.mock.calls).toEqual([['heavy']]);

  await settle(() => services.socket.emit('link', 'stale'));
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

test('a phone left on the last show’s timings hears the next half-hour call', async () => {
  const at = '2020-01-01T22:00:00.000Z';
  const call = row('company-calls', {
    text: 'Half hour',
    authorId: 'someone',
    createdAt: new Date().toISOString(),
  });
  const { services } = await renderApp({
    path: `live/${session.id}`,
    role: 'cast',
    rows: { ...rows, sessions: [session], 'company-calls': [call] },
  });
  const show = applyEvent(newShow({ userId: 'someone', deviceId: 'theirs' }), { type: 'end', at });
  await settle(() => services.socket.emit('beat', beatFrame(session.id, show)));
  expect(screen.getByRole('heading', { name: /has ended$/ })).toBeOnTheScreen();
  expect(screen.getByText('Half hour')).toBeOnTheScreen();
});

test('a past run shows its timings and its log', async () => {
  const at = '2027-01-05T19:30:00.000Z';
  const summary = {
    startedAt: at,
    totalSec: 4500,
    playingSec: 4500,
    acts: [],
    intervals: [],
    holds: [],
    marks: [],
  };
  const ended = { ...session, startedAt: at, endedAt: at };
  const api = {
    [`GET …/sessions/${session.id}/summary`]: () => summary,
    [`GET …/sessions/${session.id}/log`]: () => [
      { type: 'next', kind: 'next', at, beatId: beats[0].id, beatTitle: 'Preset' },
      { type: 'linkLost', at: '2027-01-05T19:31:00.000Z' },
      { type: 'hold', at, reason: '' },
      { type: 'mark', at, markedAt: at, text: '' },
      { type: 'hold', at, reason: 'Medical' },
      { type: 'resume', at },
      { type: 'mark', at, markedAt: at, text: 'Row F' },
      { type: 'hold', at, reason: '' },
    ],
  };
  await renderApp({
    path: `runs?runsheetId=${runsheet.id}`,
    api,
    rows: { ...rows, sessions: [ended, { ...ended, id: 'another', runsheetId: 'matinee' }] },
  });
  expect(await screen.findAllByText(/^Tue 5 Jan.*19:30/)).toHaveLength(1);
  await press(/Tue 5 Jan.*19:30/);
  expect(screen.getByText('1:15:00')).toBeOnTheScreen();
  await press('Log', 'tab');
  const lines = await screen.findAllByText(/^(GO|Hold|Mark|Caller)/);
  expect(lines.map(({ props }) => props.children)).toEqual([
    'GO Preset',
    'Hold · Medical',
    'Mark · Row F',
    'Hold',
    'Caller’s link lost',
  ]);
});

test('the loser of a conflict finds their value in history', async () => {
  const entry = {
    id: 'entry',
    kind: 'beats',
    rowId: beats[0].id,
    reason: 'conflict',
    values: { durationSec: 90 },
    at: session.createdAt,
    canRestore: true,
  };
  const conflicts = [row('conflicts', { rowKind: 'beats', rowId: beats[0].id })];
  await renderApp({
    path: 'edits',
    rows: { ...rows, conflicts },
    api: { 'GET …/history': () => [entry] },
  });
  await press(/Beat · Preset/);
  expect(await screen.findByText('Duration: 1:30')).toBeOnTheScreen();
});
