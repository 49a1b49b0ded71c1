import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Margin from '../../app/src/components/book/Margin.js';
import { placeOfWords } from '../support/markedScenes.js';
import { deleteElsewhere } from './support/elsewhere.js';
import { press, renderApp, row, settle, type } from './support/renderApp.js';

const page = row('pages', { scene: 'The attic', text: 'IDA\nWho left the window open all night?' });
const runsheet = row('runsheets', { title: 'Full show' });
const beat = row('beats', { runsheetId: runsheet.id, title: 'The draught' });
const card = row('cards', { beatId: beat.id, type: 'sound', cueNumber: '12', text: 'Wind' });
const link = row('anchors', {
  ...placeOfWords(page, 'night'),
  kind: 'cue',
  visibility: 'company',
  beatId: beat.id,
});
const rows = {
  pages: [page],
  runsheets: [runsheet],
  beats: [{ ...beat, bookAnchorId: link.id }],
  cards: [card],
  anchors: [link],
};

async function touch(words) {
  const target = await screen.findByText(words);
  await settle(() => fireEvent.press(target));
}

test('an actor presses a speech, taps its first and last word, and queues a private note', async () => {
  const { requests } = await renderApp({ path: 'book', role: 'cast', departments: ['cast'], rows });
  await touch(/^Who left/);
  await touch('window');
  await touch('left');
  await press('Note');
  expect(screen.queryByRole('radio', { name: 'Company' })).toBeNull();
  await type('Note', 'Look at Ben');
  await press('Save');

  const sent = () => requests.find(({ route }) => route === 'POST …/anchors')?.body;
  await waitFor(() =>
    expect(sent()).toMatchObject({
      ...placeOfWords(page, 'left the window'),
      body: 'Look at Ben',
      visibility: 'private',
    })
  );
});

describe('a note that someone else deletes', () => {
  const place = placeOfWords(page, 'window');
  const note = row('anchors', { ...place, kind: 'note', body: 'It sticks' });

  async function begin(action) {
    const app = await renderApp({ path: 'book', rows: { pages: [page], anchors: [note] } });
    await press('Note on “window”');
    await press(action);
    await deleteElsewhere(app.services, 'anchors', note);
    return app;
  }

  test('while it is being edited is saved as a new one', async () => {
    const { requests } = await begin('Edit');
    await screen.findByText(/Saving adds it as your own/);
    await type('Note', 'It sticks in the wet');
    await press('Save');
    const sent = () => requests.find(({ route }) => route === 'POST …/anchors')?.body;
    await waitFor(() => expect(sent()).toMatchObject({ ...place, body: 'It sticks in the wet' }));
  });

  test('while it is being moved cannot be placed', async () => {
    await begin('Move');
    await screen.findByText(/^It was deleted/);
    expect(screen.queryByRole('button', { name: 'Place here' })).toBeNull();
  });
});

test('a cue drops to the line on which the phone has set its word', async () => {
  await renderApp({ path: 'book', rows });
  const speech = await screen.findByText(page.text.slice(4));
  const lines = ['Who left the ', 'window open ', 'all night?'].map((text, index) => ({
    text,
    y: index * 26,
    height: 26,
  }));
  await settle(() => {
    fireEvent(speech, 'layout', { nativeEvent: { layout: { y: 18 } } });
    fireEvent(speech, 'textLayout', { nativeEvent: { lines } });
  });
  const margin = screen.UNSAFE_getByType(Margin);
  expect(margin.props.levels).toEqual([18 + 2.5 * 26]);
});

test('a beat leads to its line, and the line shows its cue', async () => {
  await renderApp({ path: `beats/${beat.id}`, role: 'crew', rows });
  await press(/^Show in the Book/);
  await press('SQ 12 on “night”');
  expect(await screen.findByRole('button', { name: 'Open beat' })).toBeOnTheScreen();
});

test('an empty Book offers an editor the way in', async () => {
  await renderApp({ path: 'book' });
  expect(await screen.findByRole('button', { name: 'Write a scene' })).toBeOnTheScreen();
});

test('a stage manager calls a whole beat on its own line, with no network', async () => {
  const flash = row('cards', { beatId: beat.id, type: 'light', cueNumber: '4', order: 1 });
  const exit = row('beats', { runsheetId: runsheet.id, title: 'Exit', order: 1 });
  const crew = row('members', { role: 'crew' });
  const crewLink = (words, { id }) =>
    row('anchors', {
      ...placeOfWords(page, words),
      kind: 'cue',
      visibility: 'company',
      beatId: id,
      authorId: crew.id,
    });
  const line = { ...link, cardId: card.id, body: 'Wait for the laugh' };
  await renderApp({
    path: `show/${runsheet.id}`,
    rows: {
      ...rows,
      members: [crew],
      beats: [...rows.beats, exit],
      cards: [card, flash],
      anchors: [line, crewLink('Who', beat), crewLink('window', exit)],
    },
  });
  await press(/^Start performance/);
  await press('Show the Book');
  // The list tells what is in sight a moment after it draws.
  await act(() => new Promise((resolve) => setTimeout(resolve, 250)));
  expect(screen.getAllByRole('button', { name: /^Call / })).toHaveLength(1);
  expect(screen.getByText('Wait for the laugh')).toBeOnTheScreen();
  expect(screen.getByText('Not called here')).toBeOnTheScreen();
  await press('Call SQ 12, LX 4');
  expect(screen.getByRole('button', { name: /^Call / })).toHaveAccessibleName('Call Exit');
  expect(screen.getByText('Not on a line')).toBeOnTheScreen();
  expect(screen.getByText('Now')).toBeOnTheScreen();
});
