import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@wingcall/rules/errors.js';
import { DAY_MS } from '@wingcall/rules/time.js';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform, Share } from 'react-native';
import { changeElsewhere } from './support/elsewhere.js';
import {
  API_URL,
  press,
  PRODUCTION_ID,
  renderApp,
  row,
  settle,
  type,
  USER,
} from './support/renderApp.js';

const rosaId = randomUUID();
const rosa = row('members', {
  id: rosaId,
  userId: rosaId,
  displayName: 'Rosa Marchetti',
  title: 'Nell',
  departments: ['cast'],
});
const call = row('call-times', {
  title: 'Fight call',
  place: 'Main stage',
  at: '2094-06-10T18:00:00.000Z',
  version: 2,
  previous: { at: '2094-06-10T18:30:00.000Z' },
  confirmedIds: [],
});
const rows = { members: [rosa], 'call-times': [call] };

const sentTo = (requests, route) => requests.find((request) => request.route === route)?.body;

/** Chooses in the platform's own picker, which speaks in the phone's local time. */
async function pick(label, mode, date) {
  await press(label);
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker.mode).toBe(mode);
  expect(picker.value.getTime()).not.toBeNaN();
  await settle(() => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await press('Done');
}

test('cast land on their next call and confirm it with no network', async () => {
  const { requests } = await renderApp({ role: 'cast', departments: ['cast'], rows });
  expect(await screen.findByText('Fight call · Main stage')).toBeOnTheScreen();
  expect(screen.getByText('Moved from 18:30')).toBeOnTheScreen();
  await press('Confirm');
  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  await waitFor(() =>
    expect(sentTo(requests, `PATCH …/call-times/${call.id}`)).toEqual({ confirmVersion: 2 })
  );
});

test('a stage manager sets a call past midnight with the native pickers', async () => {
  const { requests } = await renderApp({ path: 'company/calls', rows });
  await press('New call');
  await type('Title', 'Get-out');
  await pick('Date', 'date', new Date(2094, 5, 12, 23, 59));
  await pick('Starts', 'time', new Date(2001, 0, 15, 23, 30));
  await pick('Ends', 'time', new Date(2001, 0, 15, 0, 45));
  expect(screen.getByText('The next day')).toBeOnTheScreen();
  await press('Choose people');
  await press(/Rosa/, 'checkbox');
  await press('Done');
  await press('Add call');

  await waitFor(() =>
    expect(sentTo(requests, 'POST …/call-times')).toMatchObject({
      at: '2094-06-12T23:30:00.000Z',
      endsAt: '2094-06-13T00:45:00.000Z',
      memberIds: [rosaId],
    })
  );
  await press(/Get-out/);
  expect(await screen.findByText('Not confirmed')).toBeOnTheScreen();
});

test('a call cancelled with no network says that nobody has been told', async () => {
  await renderApp({ path: `calls/${call.id}`, rows });
  await press('Call options');
  await press('Cancel this call');
  await press('Cancel call');
  expect(await screen.findByText(/told when this device reconnects/)).toBeOnTheScreen();
});

test('an edit put aside does not move the call once the time zone has changed', async () => {
  const { services, requests } = await renderApp({ path: `calls/${call.id}`, rows });
  await press('Edit call');
  await type('Note', 'Bring pads');
  await press('Close');
  const abroad = row('productions', { id: PRODUCTION_ID, name: 'Tour', timeZone: 'Asia/Tokyo' });
  await changeElsewhere(services, { rows: { productions: [abroad] } });
  await press('Edit call');
  expect(screen.getByText('Changed since you began')).toBeOnTheScreen();
  await press('Save');
  await waitFor(() =>
    expect(sentTo(requests, `PATCH …/call-times/${call.id}`)).toEqual({ note: 'Bring pads' })
  );
});

test('an edit can be started again, and outlives its call as a new one', async () => {
  const { services, requests } = await renderApp({ path: `calls/${call.id}`, rows });
  await press('Edit call');
  await type('Place', 'Foyer');
  await press('Close');
  await press('Edit call');
  await press('Start again');
  await type('Note', 'Bring pads');
  await changeElsewhere(services, { gone: { 'call-times': [call.id] } });
  expect(screen.getByText('Someone has just deleted this call.')).toBeOnTheScreen();
  await press('Add as a new call');
  await waitFor(() =>
    expect(sentTo(requests, 'POST …/call-times')).toMatchObject({
      at: call.at,
      place: 'Main stage',
      note: 'Bring pads',
    })
  );
});

test('a call in another production shows in the open one, and leads there', async () => {
  const productions = [
    row('productions', { id: PRODUCTION_ID }),
    row('productions', { name: 'Giselle' }),
  ].map((each) => ({ ...each, startDate: '2027-01-04', endDate: '2027-06-26' }));
  const tomorrow = { ...call, at: new Date(Date.now() + DAY_MS).toISOString() };
  const me = row('members', { ...USER, userId: USER.id });
  const api = {
    'GET /productions': () => productions,
    [`GET /productions/${productions[1].id}/changes`]: () => ({
      cursor: 'epoch.1',
      reset: true,
      rows: { productions: [productions[1]], members: [me], 'call-times': [tomorrow] },
    }),
  };
  await renderApp({ role: 'cast', api });
  expect(await screen.findByRole('tab', { name: 'Company, 1 new' })).toBeOnTheScreen();
  expect(screen.getByText('1 call to confirm')).toBeOnTheScreen();
  await press(/^In Giselle/);
  await press('Confirm');
  await press('Giselle: switch production');
  expect(await screen.findByText('1 call in the week ahead')).toBeOnTheScreen();
});

test('the list shows one’s own calls or everyone’s, from the chosen week', async () => {
  const past = row('call-times', {
    title: 'Read-through',
    at: new Date(Date.now() - 2 * DAY_MS).toISOString(),
  });
  const focus = row('call-times', { title: 'Focus', at: call.at, departments: ['lighting'] });
  await renderApp({
    path: 'company/calls',
    role: 'cast',
    rows: { 'call-times': [past, call, focus] },
  });
  const shown = () => screen.getAllByText(/^(Read-through|Fight call|Focus)$/).length;
  await screen.findByText('Fight call');
  expect(shown()).toBe(1);
  await press('Everyone', 'tab');
  expect(shown()).toBe(2);
  await press('Previous week');
  expect(shown()).toBe(3);
  expect(screen.queryByRole('button', { name: 'New call' })).toBeNull();
});

test('a call that began before today is listed until it ends, and flagged if nobody is left', async () => {
  const getOut = row('call-times', {
    title: 'Get-out',
    at: new Date(Date.now() - DAY_MS).toISOString(),
    endsAt: call.at,
    memberIds: [rosaId],
  });
  const members = [{ ...rosa, status: 'removed' }];
  await renderApp({ path: 'company/calls', rows: { members, 'call-times': [getOut] } });
  expect(await screen.findByText('Rosa Marchetti (has left)')).toBeOnTheScreen();
  expect(screen.getByText('Nobody is called')).toBeOnTheScreen();
});

test('archiving warns of the calls that are still ahead', async () => {
  const { services } = await renderApp({ path: 'settings', role: 'admin', rows });
  await settle(() => services.socket.emit('link', 'live'));
  await press(/^Archive production/);
  expect(await screen.findByText(/still has 1 call ahead/)).toBeOnTheScreen();
});

test('an archive says so, and promises no calls', async () => {
  const archive = row('productions', { id: PRODUCTION_ID, name: 'Old Times', archived: true });
  await renderApp({ path: 'company/calls', rows: { productions: [archive] } });
  expect(await screen.findByText('Archived · Old Times')).toBeOnTheScreen();
  expect(screen.getByText(/to see past calls/)).toBeOnTheScreen();
});

test('Subscribe hands the feed to the phone’s calendar', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const api = {
    'GET …/calendar-feed': () => ({ url: null }),
    'POST …/calendar-feed': () => ({ url: `${API_URL}/calendars/a/b.ics` }),
  };
  await renderApp({ path: 'company/calls', role: 'musician', api });
  await press('Calendar feed');
  await press('Make my private address');
  await press('Subscribe');
  expect(open).toHaveBeenCalledWith('webcal://wingcall.test/calendars/a/b.ics');
});

test('an admin changes a member, then shares the invite link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const route = `PATCH …/members/${rosaId}`;
  const { requests } = await renderApp({
    path: 'company/members',
    role: 'admin',
    rows,
    api: { [route]: () => rosa },
  });
  await press(/Rosa Marchetti/);
  await press('Band', 'checkbox');
  await press('Save');
  expect(sentTo(requests, route)).toEqual({ departments: ['cast', 'band'] });

  await press('Invite');
  await press('Share link');
  expect(share.mock.lastCall[0].message).toContain(`${API_URL}/join/ABCD2345`);
});

test('settings offer time zones on an engine that cannot list them', async () => {
  const listing = jest.spyOn(Intl, 'supportedValuesOf').mockReturnValue(undefined);
  const { requests } = await renderApp({ path: 'settings', role: 'admin', rows });
  await press(/^Time zone/);
  await type('Search cities', 'sydney');
  await press(/^Sydney time/);
  expect(screen.getByText(/04:00 instead of 18:00. Nobody is told/)).toBeOnTheScreen();
  await press('Change');
  await waitFor(() =>
    expect(sentTo(requests, 'PATCH …')).toEqual({ timeZone: 'Australia/Sydney' })
  );
  listing.mockRestore();

  await press(/^Departments/);
  await press(/Wardrobe/);
  expect(await screen.findByDisplayValue('Wardrobe')).toBeOnTheScreen();
});

test('only its last name brings a removed department back', async () => {
  const room = {
    kind: 'department',
    department: 'flys',
    name: 'Physio',
    memberIds: [],
    closed: true,
  };
  const { requests } = await renderApp({
    path: 'departments',
    role: 'admin',
    rows: { rooms: [row('rooms', room)] },
    api: { 'PATCH …': () => ({}) },
  });
  for (const [name, key] of Object.entries({ Flys: 'flys 2', physio: 'flys' })) {
    await press('New department');
    await type('Name', name);
    await press('Add department');
    expect(requests.findLast(({ route }) => route === 'PATCH …').body.departments.at(-1).key).toBe(
      key
    );
  }
});

test('an invitation that failed to load shows after Refresh, until it is declined', async () => {
  const invitation = {
    id: randomUUID(),
    productionId: PRODUCTION_ID,
    name: 'Winter Revue',
    genre: 'cabaret',
    startDate: '2027-11-01',
    endDate: '2027-12-20',
    role: 'crew',
  };
  let isAnswering = false;
  const api = {
    'GET /invitations': () =>
      isAnswering ? [invitation] : new Refusal('unreachable', { status: 503 }),
    [`POST /invitations/${invitation.id}/decline`]: () => void (invitation.isDeclined = true),
  };
  await renderApp({ path: '/', api });
  await screen.findByText(/may be out of date/);
  isAnswering = true;
  await press('Refresh');
  await press(/^Winter Revue/);
  await press('Decline');
  await screen.findByRole('button', { name: 'Create' });
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Winter Revue/ })).toBeNull());
});

test('a long roll shows its first dozen, and the rest when asked', async () => {
  const chorus = [...'ABCDEFGHIJKLM'].map((letter) => {
    const id = randomUUID();
    return row('members', { id, userId: id, displayName: `Chorus ${letter}` });
  });
  await renderApp({ path: `calls/${call.id}`, rows: { ...rows, members: chorus } });
  expect(await screen.findByText(/Chorus L/)).toBeOnTheScreen();
  expect(screen.queryByText(/Chorus M/)).toBeNull();
  await press('Show all 14');
  expect(screen.getByText(/Chorus M/)).toBeOnTheScreen();
});
