import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { deleteElsewhere } from './support/elsewhere.js';
import { answerRequests, press, renderApp, row, type, USER } from './support/renderApp.js';

const page = row('pages', { scene: 'The harbour', text: 'WREN. Row me over.' });
const rows = { pages: [page] };

const usualWindow = Dimensions.get('window');
beforeEach(() => Dimensions.set({ window: usualWindow }));

test('an editor pastes a new draft, sees what it will do, and uses it', async () => {
  const scenes = [{ scene: 'Scene 1', text: 'Fog.\n\nOSKAR. No.' }];
  const outcome = { kept: 2, moved: 1, detached: 0, loose: [], pages: { added: 1 }, version: 'v1' };
  const api = {
    'GET …/book': () => ({ version: 'v1', sceneCount: 1, lastDraft: null }),
    'PUT …/book': () => outcome,
  };
  const { requests, services } = await renderApp({ path: 'script/import', rows, api });
  services.transfers.fromText = async (name) => ({ name });
  services.transfers.upload = async () => ({ scenes, warnings: [] });
  await type('Or paste the script', 'Scene 1');
  await press('Find the scenes');
  await press(/^Scene 1/);
  await press(/^OSKAR/);
  await press('Start a new scene here');
  await press('See what will change');
  expect(await screen.findByLabelText('Marks: 2 kept, 1 moved, 0 need placing')).toBeOnTheScreen();

  await press('Use this draft');
  expect(requests.findLast(({ route }) => route === 'PUT …/book').body).toEqual({
    baseVersion: 'v1',
    scenes: [
      { scene: 'Scene 1', text: 'Fog.' },
      { scene: 'Scene 1 (continued)', text: 'OSKAR. No.' },
    ],
  });
});

test('an editor restores an earlier version of a scene', async () => {
  const version = { pageId: page.id, length: 4, authorId: USER.id, createdAt: page.createdAt };
  const api = {
    [`GET …/pages/${page.id}/versions`]: () => ['new', 'old'].map((id) => ({ ...version, id })),
    [`GET …/pages/${page.id}/versions/old`]: () => ({ text: 'Fog.' }),
  };
  const { requests } = await renderApp({ path: 'script/scenes', rows, api });
  await press(/^The harbour/);
  await press('Earlier versions');
  await press(/^Oldest version/);
  await screen.findByText('Fog.');
  await press('Restore');

  expect(await screen.findByDisplayValue('Fog.')).toBeOnTheScreen();
  await waitFor(() => expect(requests.at(-1).body).toEqual({ text: 'Fog.' }));
});

test('a last draft that did not load can be asked for again', async () => {
  await renderApp({ path: 'script/import', rows });
  await screen.findByText(/^The last draft did not load/);
  answerRequests({ 'GET …/book': () => ({ lastDraft: { createdAt: page.createdAt } }) });
  await press(/Retry$/);
  expect(await screen.findByText('Undo the last draft')).toBeOnTheScreen();
});

test('on a tablet, typing stays in the editor when someone deletes its scene', async () => {
  Dimensions.set({ window: { ...usualWindow, width: 1024 } });
  const island = row('pages', { scene: 'The island', order: 1 });
  const { services } = await renderApp({ path: 'script/scenes', rows: { pages: [page, island] } });
  await type('Text', 'Half a line');
  await deleteElsewhere(services, 'pages', page);
  await screen.findByText(/^This scene was deleted/);
  expect(screen.getByDisplayValue('Half a line')).toBeOnTheScreen();
});

test('crew are told who may change the text', async () => {
  await renderApp({ path: `script/scene?pageId=${page.id}`, role: 'crew', rows });
  expect(await screen.findByText('The script is read-only')).toBeOnTheScreen();
});
