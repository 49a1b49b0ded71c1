import { screen, waitFor } from '@testing-library/react-native';
import { press, PRODUCTION_ID, renderApp, row, type } from './support/renderApp.js';

const runsheet = row('runsheets', { title: 'Full show' });
const beat = row('beats', { runsheetId: runsheet.id, title: 'The storm', act: 'Act 1' });
const card = row('cards', { beatId: beat.id, type: 'light', cueNumber: '47.5', text: 'Flash' });
const rows = { runsheets: [runsheet], beats: [beat], cards: [card] };

test('a stage manager edits a card with no network, and only that field is queued', async () => {
  const { requests } = await renderApp({ path: 'show', rows });
  await press(/^Full show/);
  await press(/LX 47.5/);
  await press(/Flash/);
  await type('What happens', 'Two flashes');
  await press('Save');

  expect(await screen.findByText('Two flashes')).toBeOnTheScreen();
  await waitFor(() =>
    expect(requests.at(-1)).toMatchObject({
      route: `PATCH …/cards/${card.id}`,
      headers: { 'Base-Seq': '1' },
    })
  );
  expect(requests.at(-1).body).toEqual({ text: 'Two flashes' });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the Show tab gives a runsheet’s acts, interval and cues, and leads to past runs', async () => {
  const beats = [
    { act: 'Act 1', durationSec: 600 },
    { durationSec: 1200 },
    { title: 'Interval', isInterval: true, durationSec: 900 },
    { act: 'Act 2', durationSec: 2400 },
  ].map((values, order) =>
    row('beats', { runsheetId: runsheet.id, title: 'Beat', order, ...values })
  );
  const cards = [false, false, true].map((isCut) =>
    row('cards', { beatId: beats[0].id, type: 'light', isCut })
  );
  await renderApp({ path: 'show', rows: { ...rows, beats, cards } });

  expect(await screen.findByRole('button', { name: /^Full show/ })).toHaveAccessibleName(
    /Act 1.?30 min.?Interval.?15 min.?Act 2.?40 min.?2 light$/
  );
  for (const name of [/^Full show/, 'Runsheet options', 'All runsheets', /^Past runs/])
    await press(name);
  expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
});

test('an empty production that is archived promises no runsheet or script', async () => {
  const productions = [row('productions', { id: PRODUCTION_ID, name: 'Dark', archived: true })];
  await renderApp({ path: 'show', rows: { productions } });
  expect(await screen.findByText(/archived without one/)).toBeOnTheScreen();
  await press('Book', 'tab');
  expect(await screen.findByText(/archived with no scenes/)).toBeOnTheScreen();
});

test('crew read a beat and are offered no edits', async () => {
  await renderApp({ path: `beats/${beat.id}`, role: 'crew', rows });
  expect(await screen.findByText('Flash')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New card' })).toBeNull();
});
