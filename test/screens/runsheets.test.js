import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp, row, type } from './support/renderApp.js';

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

test('crew read a beat and are offered no edits', async () => {
  await renderApp({ path: `beats/${beat.id}`, role: 'crew', rows });
  expect(await screen.findByText('Flash')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New card' })).toBeNull();
});
