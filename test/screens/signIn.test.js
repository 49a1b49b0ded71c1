import { screen } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import { createApiService } from '../../app/src/services/ApiService.js';
import { createAccountsStandIn } from '../standIns/accounts.js';
import { API_URL, press, renderApp, settle, type } from './support/renderApp.js';

const email = 'rosa@wingcall.test';
const heading = (name) => screen.findByRole('heading', { name });
let accounts, otherDevice;

/** A fresh install, and a bare client for the person's other device, on the in-memory API. */
beforeEach(() => {
  accounts = createAccountsStandIn();
  otherDevice = createApiService({ apiUrl: API_URL });
});

async function openApp() {
  const { services } = await renderApp({ role: null, path: '/' });
  globalThis.fetch = async (url, options) =>
    url.endsWith('/productions') ? Response.json([]) : accounts.fetch(url, options);
  await type('Email address', email);
  return services;
}

async function signInByCode() {
  const services = await openApp();
  await press('Email me a code');
  await type('6-digit code', accounts.lastCode(email));
  await heading('Productions');
  return services;
}

describe('on a new device', () => {
  async function askOtherDevice() {
    await openApp();
    await otherDevice.post('/auth/code/request', { email });
    const session = await otherDevice.post('/auth/code/verify', {
      email,
      code: accounts.lastCode(email),
    });
    otherDevice.setToken(session.token);
    await press('Approve from another device');
    const [{ id }] = await otherDevice.get('/auth/approvals');
    return (decision) => otherDevice.post(`/auth/approvals/${id}/decision`, decision);
  }

  test('the emailed code signs in, and signing out leaves no address behind', async () => {
    const { storage } = await signInByCode();
    await press('Account');
    await press('Sign out');
    await press('Sign out');
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(JSON.stringify(await storage.entries())).not.toContain(email);
  });

  test('five wrong codes show the lockout, which still offers approval', async () => {
    await openApp();
    await press('Email me a code');
    const wrong = accounts.lastCode(email) === '000000' ? '000001' : '000000';
    for (let tries = 0; tries < 5; tries += 1) await type('6-digit code', wrong);
    expect(await heading('Too many wrong codes')).toBeOnTheScreen();
    await press('Approve from another device');
    expect(await heading('Pick this number')).toBeOnTheScreen();
  });

  test('the number on screen, picked on the other device, signs in', async () => {
    const decide = await askOtherDevice();
    await decide({ approved: true, number: (await heading(/^\d\d$/)).props.children });
    expect(await heading('Productions')).toBeOnTheScreen();
  });

  test('a denial says so', async () => {
    const decide = await askOtherDevice();
    await decide({ approved: false });
    expect(await heading('Sign-in denied on your other device')).toBeOnTheScreen();
  });
});

describe('on the device that approves', () => {
  const { SECRET, NONE } = LocalAuthentication.SecurityLevel;

  async function hearRequest({ lock, answer }) {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(lock);
    LocalAuthentication.authenticateAsync.mockResolvedValue(answer);
    const { socket } = await signInByCode();
    const { id, secret, number } = await otherDevice.post('/auth/approvals', {
      email,
      newDeviceName: 'Prompt desk',
      timeZone: 'Europe/Oslo',
    });
    otherDevice.setToken(secret);
    await settle(() => socket.emit('open'));
    return { number: String(number), poll: () => otherDevice.get(`/auth/approvals/${id}`) };
  }

  test('passing the screen lock approves', async () => {
    const { number, poll } = await hearRequest({ lock: SECRET, answer: { success: true } });
    expect(await screen.findByText('Oslo · reported by the device')).toBeOnTheScreen();
    await press(number, 'radio');
    await press('Approve');
    expect(await heading('Sign-in approved')).toBeOnTheScreen();
    expect(await poll()).toHaveProperty('token');
  });

  test('cancelling the prompt leaves the request waiting', async () => {
    const answer = { success: false, error: 'user_cancel' };
    const { number, poll } = await hearRequest({ lock: SECRET, answer });
    await press(number, 'radio');
    await press('Approve');
    expect(await screen.findByText(/^Not approved/)).toBeOnTheScreen();
    expect(await poll()).toEqual({ status: 'pending' });
  });

  test('a wrong number denies', async () => {
    const { number, poll } = await hearRequest({ lock: SECRET, answer: { success: true } });
    await press(new RegExp(`^(?!${number})`), 'radio');
    await press('Approve');
    expect(await heading('Sign-in denied')).toBeOnTheScreen();
    expect(await poll()).toEqual({ status: 'denied' });
  });

  test('a phone with no lock can only deny, and says why', async () => {
    const { poll } = await hearRequest({ lock: NONE });
    expect(await screen.findByText(/this device has none set up/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
    await press('Deny');
    expect(await poll()).toEqual({ status: 'denied' });
  });
});
