import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Dimensions } from 'react-native';
import { press, PRODUCTION_ID, renderApp, row, settle, type, USER } from './support/renderApp.js';

const kofiId = randomUUID();
const kofi = row('members', {
  id: kofiId,
  userId: kofiId,
  displayName: 'Kofi Asante',
  role: 'crew',
  departments: ['sound'],
});
const note = row('notes', { authorId: kofiId, toUserIds: [USER.id], text: 'New mic cable' });
const report = row('reports', {
  template: 'performance',
  title: 'Performance 6',
  date: '2027-03-06',
  body: 'A **clean** show',
  timings: [{ kind: 'act', label: 'Act 1', start: '23:30', end: '00:45', durationSec: null }],
  toDepartments: ['sound'],
  status: 'published',
  publishedAt: '2027-03-07T01:00:00.000Z',
  delivery: { sent: 0, waiting: 1, isRetrying: true, declinedIds: [], failedIds: [] },
});
const rows = { members: [kofi], notes: [note], reports: [report] };

test('a note is acknowledged and another written with no network', async () => {
  const { requests } = await renderApp({ path: 'notes', rows });
  await press(/New mic cable/);
  await press('Acknowledge');
  await waitFor(() => expect(requests.at(-1).body).toEqual({ status: 'acknowledged' }));
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();

  await press('Back');

  await press('New note');
  await type('Note', 'Gulls too loud');
  await press('Send note');
  expect(await screen.findByText(/Choose at least one/)).toBeOnTheScreen();
  await press('Sound', 'checkbox');
  await press('Send note');
  expect(await screen.findByText(/Nobody is told until/)).toBeOnTheScreen();
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('a search of notes takes the filters’ room on a short screen', async () => {
  const window = Dimensions.get('window');
  await renderApp({ path: 'notes', rows });
  await press('Search');
  await settle(() => Dimensions.set({ window: { ...window, height: 340 } }));
  expect(screen.queryByRole('radio', { name: 'To do' })).toBeNull();
  await settle(() => Dimensions.set({ window }));
  expect(screen.getByRole('radio', { name: 'To do' })).toBeOnTheScreen();
});

test('a report shows its times, its bold words and its delayed mail', async () => {
  const abroad = row('productions', { id: PRODUCTION_ID, timeZone: 'Pacific/Chatham' });
  await renderApp({ path: 'reports', rows: { ...rows, productions: [abroad] } });
  await press(/^Performance 6/);
  expect(await screen.findByText('Mail is delayed')).toBeOnTheScreen();
  expect(screen.getByText('The venue’s time')).toBeOnTheScreen();
  expect(screen.getAllByText('1:15:00')).toHaveLength(3);
  expect(screen.getByText('clean')).toHaveStyle({ fontWeight: '700' });
});

test('a report just published is new until it is opened', async () => {
  const publishedAt = new Date().toISOString();
  const sent = { ...report, authorId: kofiId, readerIds: [USER.id], delivery: null, publishedAt };
  await renderApp({ path: 'company', role: 'crew', rows: { members: [kofi], reports: [sent] } });
  expect(await screen.findByRole('tab', { name: 'Company, 1 new' })).toBeOnTheScreen();
  await press(/^Reports/);
  expect(await screen.findByText('New')).toBeOnTheScreen();
  await press(/^Performance 6/);
  await press('Back');
  expect(await screen.findByRole('button', { name: /^Performance 6/ })).toBeOnTheScreen();
  expect(screen.queryByText('New')).toBeNull();
  expect(screen.queryByRole('tab', { name: 'Company, 1 new' })).toBeNull();
});

test('publishing second names who did not get the report', async () => {
  const draft = { ...report, status: 'draft', publishedAt: null, delivery: null };
  const api = {
    [`POST …/reports/${draft.id}/publish`]: () => ({ ...report, readerIds: [USER.id] }),
  };
  await renderApp({ path: `reports/${draft.id}/edit`, rows: { ...rows, reports: [draft] }, api });
  await press('Publish…');
  await press('Publish to 1 person');
  expect(await screen.findByText(/but not to Kofi Asante/)).toBeOnTheScreen();
});

test('a new draft keeps an injury back, and offers last time’s recipients', async () => {
  await renderApp({ path: 'reports', rows });
  await press('New report');
  await press('Performance report');
  expect(await screen.findByDisplayValue('Performance 7')).toBeOnTheScreen();

  await press(/^Act 1/);
  await type('Exact length', '58:20');
  await press('Save timing');
  expect(await screen.findAllByText('0:58:20')).toHaveLength(3);
  await press('Sound');
  await press('Bulleted list');
  expect(screen.getByDisplayValue('-')).toBeOnTheScreen();
  await press('Done');
  await press('Add an incident');
  await press('Injury', 'radio');
  await type('What happened', 'A graze');
  await press('Save incident');
  expect(await screen.findByText('Draft · Saved on this device')).toBeOnTheScreen();

  await press('Publish…');
  expect(await screen.findByText('Kofi Asante')).toBeOnTheScreen();
  expect(screen.getByText(/1 confidential incident stays/)).toBeOnTheScreen();
});
