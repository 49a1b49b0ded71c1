import { screen } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { createApiService } from '../../app/src/services/ApiService.js';
import { createTurns } from '../../app/src/utils/turns.js';
import { API_URL, press, renderApp, settle } from './support/renderApp.js';

const on = (platform) => (Platform.OS === platform ? it : () => {});

it('names an abort as one, which the phone’s fetch does not', async () => {
  const stop = new AbortController();
  globalThis.fetch = async () => {
    stop.abort();
    throw new Error('fetch failed: Fetch request has been canceled');
  };
  const asking = createApiService({ apiUrl: API_URL }).get('/me', { signal: stop.signal });
  await expect(asking).rejects.toHaveProperty('name', 'AbortError');
});

on('ios')('presents a modal only once the one before it has gone', async () => {
  const turns = createTurns({ restMs: 0 });
  const [first, second] = [jest.fn(), jest.fn()];
  turns.join(first);
  const leave = turns.join(second);
  expect(first).toHaveBeenLastCalledWith(false);
  expect(second).not.toHaveBeenCalled();
  await settle();
  expect(second).toHaveBeenLastCalledWith(true);
  await settle(leave);
  expect(first).toHaveBeenLastCalledWith(true);
});

on('ios')('asks a question inside the modal of the sheet beneath it', async () => {
  await renderApp({ path: 'departments', role: 'admin' });
  await press(/^Wardrobe/);
  await press(/^Remove/);
  await screen.findByRole('button', { name: 'Cancel' });
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

on('android')('goes back to the tab, the first tab, and then all productions', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((type, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  await renderApp({ path: 'company/members' });
  await screen.findByRole('heading', { name: 'Members' });
  for (const name of ['Company', 'Show', 'Productions']) {
    await settle(() => [...handlers].findLast((handler) => handler()));
    await screen.findByRole('heading', { name });
  }
});
