import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@wingcall/rules/errors.js';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createLocalPushReceiver } from '../../dev/app/localPushReceiver.js';
import { DEVICE_ID, press, renderApp, row, settle, type, USER } from './support/renderApp.js';

const heading = (name) => screen.findByRole('heading', { name });

beforeEach(() => jest.clearAllMocks());

describe('Account', () => {
  test('switches haptics off, and renames a device', async () => {
    const device = {
      id: DEVICE_ID,
      name: 'Phone',
      platform: Platform.OS,
      current: true,
      trusted: true,
    };
    const { services } = await renderApp({
      path: '/account',
      api: {
        'GET /devices': () => [{ ...device, lastSeenAt: new Date().toISOString() }],
        [`PATCH /devices/${DEVICE_ID}`]: ({ body }) => Object.assign(device, body),
      },
    });
    await press('Haptics', 'switch');
    expect(services.haptics.enabled).toBe(false);

    await press(/^Devices/);
    await press(/^Phone/);
    await type('Device name', 'Prompt corner');
    await press('Save');
    expect(await screen.findByRole('button', { name: /^Prompt corner/ })).toBeOnTheScreen();
  });

  test('counts a device that has already gone as revoked', async () => {
    const devices = [{ id: 'old', name: 'Old tablet', platform: 'ios', trusted: true }];
    const api = {
      'GET /devices': () => devices.splice(0),
      'DELETE /devices/old': () => new Refusal('not_found'),
    };
    await renderApp({ path: '/account/devices', api });
    await press(/^Old tablet/);
    await press('Revoke this device');
    await press('Revoke');
    expect(await screen.findByText('Revoked “Old tablet”')).toBeOnTheScreen();
  });

  test('says that push is not set up, and puts back a switch that could not be saved', async () => {
    await renderApp({ path: '/account/notifications' });
    expect(await screen.findByText('Push is not set up')).toBeOnTheScreen();
    await press('Reports by email', 'switch');
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Reports by email' })).toBeChecked();
    expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
  });

  test('confirms a deletion by code and shows its date', async () => {
    const deletionRequestedAt = new Date(2027, 2, 1, 12).toISOString();
    await renderApp({
      path: '/account/delete',
      api: {
        'GET /me/deletion': () => ({ ownedProductions: [] }),
        'POST /me/deletion/code': () => undefined,
        'POST /me/deletion': () => ({ ...USER, deletionRequestedAt }),
      },
    });
    await press('Email me a code to confirm');
    await type('6-digit code', '123456');
    expect(await screen.findByText('Monday 15 March 2027')).toBeOnTheScreen();
  });
});

describe('with a push gateway', () => {
  const pushTo = (link) => ({
    id: link,
    kind: 'callTimes',
    title: 'Call moved',
    body: 'Now 18:00',
    link,
  });
  const responseTo = (link) => ({ notification: { request: { content: { data: pushTo(link) } } } });
  const tap = (link) =>
    settle(() =>
      Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](responseTo(link))
    );

  function renderWithGateway({ permission = { status: 'granted' }, inbox = [], ...options } = {}) {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
    const pushGateway = createLocalPushReceiver({ api: { post: async () => inbox.splice(0) } });
    return renderApp({ path: '/', services: { pushGateway }, ...options });
  }

  test('the device registers, and shows what is in its inbox', async () => {
    const { requests } = await renderWithGateway({ inbox: [pushTo('/account')] });
    await waitFor(() =>
      expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: '/account',
        content: { title: 'Call moved', body: 'Now 18:00', data: pushTo('/account'), sound: true },
        trigger: { channelId: 'callTimes' },
      })
    );
    const registration = requests.find(({ route }) => route === `PATCH /devices/${DEVICE_ID}`);
    expect(registration.body).toEqual({ pushToken: DEVICE_ID });
    const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channels.includes('callTimes')).toBe(Platform.OS === 'android');
  });

  test('permission is asked for inside a production, and a refusal is explained', async () => {
    const status = Platform.OS === 'android' ? 'denied' : 'undetermined';
    await renderWithGateway({ path: 'show', permission: { status, canAskAgain: true } });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });
    await press('Turn on');
    const warning = 'Approvals and call changes will not arrive as notifications.';
    expect(await screen.findByText(warning)).toBeOnTheScreen();
    await press('Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await press('Not now');
    expect(screen.queryByText(warning)).toBeNull();
    await press('Account');
    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });

  test('a tap opens its item from a cold start, and does not come back over a newer one', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(responseTo('/account/devices'));
    await renderWithGateway();
    expect(await heading('Devices')).toBeOnTheScreen();
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

    await tap('/account/notifications');
    await tap('/account/devices');
    expect(await heading('Notifications')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Devices' })).toBeNull();
  });

  test('nothing pulls a person out of a show, or sounds during it', async () => {
    const runsheet = row('runsheets', { title: 'Full show' });
    const session = row('sessions', { runsheetId: runsheet.id, callerId: USER.id, endedAt: null });
    const rows = { runsheets: [runsheet], sessions: [session] };
    const { services } = await renderWithGateway({ path: `live/${session.id}`, rows });
    await settle(() => services.socket.emit('refused'));
    await screen.findByRole('button', { name: 'Go back' });
    const behaviour = () =>
      Notifications.setNotificationHandler.mock.lastCall[0].handleNotification();
    expect(await behaviour()).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });

    const approval = { id: 'request', status: 'pending', expiresAt: '2999-01-01T00:00:00.000Z' };
    await settle(() => services.socket.emit('approval', { approval }));
    await tap('/account/devices');
    await tap('/account/notifications');
    await settle(() =>
      services.socket.emit('approval', { approval: { ...approval, status: 'denied' } })
    );

    await press('Go back');
    await press('Open');
    expect(await heading('Notifications')).toBeOnTheScreen();
    expect(await behaviour()).toMatchObject({ shouldShowBanner: true });
  });
});
