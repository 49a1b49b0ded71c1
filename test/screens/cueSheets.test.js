import { screen, waitFor } from '@testing-library/react-native';
import { readCueSheet } from '@wingcall/rules/cues/reading/readCueSheet.js';
import { STARTING_DEPARTMENTS } from '@wingcall/rules/departments.js';
import { getDocumentAsync } from 'expo-document-picker';
import { press, renderApp, row, type } from './support/renderApp.js';

const runsheet = row('runsheets', { title: 'Full show' });
const beat = row('beats', { runsheetId: runsheet.id, title: 'The storm', trigger: 'Bar 32' });
const cards = [
  row('cards', { beatId: beat.id, type: 'light', cueNumber: '4', text: 'Flash' }),
  row('cards', { beatId: beat.id, type: 'sound', cueNumber: '9', text: 'Thunder', order: 1 }),
];
const rows = { runsheets: [runsheet], beats: [beat], cards };

test('a sound operator reads their own sheet and shares it on Letter paper', async () => {
  const { services } = await renderApp({
    path: `show/${runsheet.id}`,
    role: 'crew',
    departments: ['sound'],
    rows,
  });
  const share = jest.spyOn(services.transfers, 'share').mockResolvedValue();
  await press('Cue sheet', 'tab');
  expect(await screen.findByText('Thunder')).toBeOnTheScreen();
  expect(screen.queryByText('Flash')).toBeNull();

  await press('Runsheet options');
  await press('Print or export');
  await press('Letter', 'radio');
  await press('Share PDF');
  expect(share.mock.calls[0].slice(0, 2)).toEqual([
    expect.stringContaining('/cue-sheet.pdf?department=sound&type=&paper=Letter'),
    { name: 'Full show - Sound cues.pdf', mime: 'application/pdf' },
  ]);
});

test('a paste too long to store stays on screen, and the one before it is forgotten', async () => {
  const { services } = await renderApp({ path: `import-cues/${runsheet.id}`, rows });
  const label = 'Or paste rows from a spreadsheet';
  const stored = async () =>
    (await services.storage.keys()).filter((key) => key.includes('pastedCues'));
  await type(label, '1\tDawn');
  await waitFor(async () => expect(await stored()).toHaveLength(1));

  await type(label, 'x'.repeat(300_001));
  expect(screen.getByLabelText(label).props.value).toHaveLength(300_001);
  await waitFor(async () => expect(await stored()).toEqual([]));
});

test('a stage manager picks a file, checks its columns and applies the new cue', async () => {
  const route = `POST …/runsheets/${runsheet.id}/import`;
  const { services, requests } = await renderApp({
    path: `import-cues/${runsheet.id}`,
    rows,
    api: { [route]: () => ({}) },
  });
  const lines = [
    ['4', 'Flash'],
    ['5', 'Calm'],
  ].map((cells, index) => ({ number: index + 1, cells }));
  const reading = readCueSheet([{ name: '', rows: lines }], { departments: STARTING_DEPARTMENTS });
  jest.spyOn(services.transfers, 'upload').mockResolvedValue(reading);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'lx.csv', uri: 'file:///lx.csv' }] });

  await press('Choose a file');
  expect(await screen.findByText('2 cues on 2 beats')).toBeOnTheScreen();
  await press('Columns', 'tab');
  expect(screen.getByText('No header row')).toBeOnTheScreen();
  await press('Compare with the runsheet');
  await press('Apply 1 change');
  expect(requests.find((request) => request.route === route).body.beats).toMatchObject([
    { title: 'Calm', afterId: beat.id, cards: [{ cueNumber: '5' }] },
  ]);
});
