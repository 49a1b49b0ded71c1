import { screen } from '@testing-library/react-native';
import { readCueSheet } from '@wingcall/rules/cues/reading/readCueSheet.js';
import { STARTING_DEPARTMENTS } from '@wingcall/rules/departments.js';
import { getDocumentAsync } from 'expo-document-picker';
import { press, renderApp, row } from './support/renderApp.js';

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
