import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@wingcall/rules/errors.js';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, Modal, Platform } from 'react-native';
import { createApiService } from '../../app/src/services/ApiService.js';
import { createAudioService } from '../../app/src/services/files/AudioService.js';
import { createPickerService } from '../../app/src/services/files/PickerService.js';
import { keyValueStore } from '../../app/src/services/KeyValueService.js';
import { createPresenterService } from '../../app/src/services/PresenterService.js';
import { vault } from '../../app/src/services/VaultService.js';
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

it('opens at sign-in when the keystore cannot decrypt the session', async () => {
  jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(new Error('Could not decrypt'));
  await renderApp({ services: { vault } });
  expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
  expect(SecureStore.getItemAsync).toHaveBeenCalled();
});

it('asks for chat photos in a way that gives JPEG for HEIC', async () => {
  await createPickerService(createPresenterService()).photos({ imagesOnly: true });
  const [{ quality, preferredAssetRepresentationMode }] = launchImageLibraryAsync.mock.lastCall;
  expect([quality < 1, preferredAssetRepresentationMode]).toEqual([true, 'compatible']);
});

it('takes the audio session back when a track resumes', async () => {
  const audio = createAudioService();
  audio.load('file:///take.m4a', { startSec: 0 });
  await settle(() => createAudioPlayer.mock.results[0].value.report({ isLoaded: true }));
  setAudioModeAsync.mockClear();
  audio.play();
  expect(setAudioModeAsync.mock.lastCall[0].interruptionMode).toBe('doNotMix');
});

it('says that a confirmed action is waiting, and retries it without asking again', async () => {
  const pending = [];
  const api = { 'POST …/invite-code': () => new Promise((answer) => pending.push(answer)) };
  await renderApp({ path: 'invite', role: 'admin', api });
  await press('Renew code');
  await press('Renew');
  await screen.findByText('Waiting for the server…');
  await settle(() => pending[0](new Refusal('server_error')));
  await press('Retry');
  await screen.findByText('Waiting for the server…');
  await settle(() => pending[1]({}));
  expect(screen.queryByText('Waiting for the server…')).toBeNull();
});

it('leaves no question of the last person’s on a device that is signed out', async () => {
  const { services } = await renderApp({ path: 'invite', role: 'admin' });
  await press('Renew code');
  await screen.findByRole('button', { name: 'Renew' });
  await settle(() => services.socket.emit('signedOut'));
  await screen.findByLabelText(/^Email/);
  expect(screen.queryByRole('button', { name: 'Renew' })).toBeNull();
});

on('ios')('stores no head over a part that could not be written', async () => {
  AsyncStorage.multiSet.mockImplementationOnce(async ([, ...others]) => {
    await AsyncStorage.multiSet(others);
    throw new Error('Failed to write value.');
  });
  await expect(keyValueStore.setMany(Object.entries({ part: '1', head: '2' }))).rejects.toThrow();
  expect(await keyValueStore.getMany(['head'])).toEqual([null]);
});

on('android')('stores no value that it could not read back', async () => {
  await keyValueStore.setMany([['long', 'a'.repeat(700_000)]]);
  await expect(keyValueStore.setMany([['large', '暗'.repeat(700_000)]])).rejects.toThrow();
  expect(await keyValueStore.keys()).toEqual(['long']);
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

on('ios')('takes a sheet down while a picker is up, and brings it back', async () => {
  const picking = [];
  getDocumentAsync.mockImplementationOnce(() => new Promise((answer) => picking.push(answer)));
  await renderApp({ path: 'files' });
  await press('Upload files');
  await press('From files');
  await waitFor(() => expect(picking).toHaveLength(1));
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  picking[0]({ canceled: true });
  expect(await screen.findByRole('button', { name: 'From files' })).toBeOnTheScreen();
});

on('ios')('asks a question inside the modal of the sheet beneath it', async () => {
  await renderApp({ path: 'departments', role: 'admin' });
  await press(/^Wardrobe/);
  await press(/^Remove/);
  await screen.findByRole('button', { name: 'Cancel' });
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

on('ios')('opens a sheet within a sheet without a second modal', async () => {
  await renderApp({ path: 'company/calls' });
  await press('New call');
  await press('Date');
  await screen.findByRole('button', { name: 'Done' });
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
