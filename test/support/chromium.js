import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const FEATURES_OFF = [
  // Each new window would start three processes that no page uses.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'],
  // This list replaces Playwright's, which turns off what calls home or hides a page's events.
  ...['AimEnabled', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ...[
    'OptimizationHints',
    'PreconnectToSearch',
    'HttpsUpgrades',
    'HttpsFirstBalancedModeAutoEnable',
  ],
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'AvoidCorsURLLoaderRestartOnRedirect'],
  ...['DestroyProfileOnBrowserClose', 'PaintHolding'],
];

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', `--disable-features=${FEATURES_OFF}`],
});

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Gives a browser an existing device's session, as the app itself stores one. */
export async function plantSession(page, url, { token, user, deviceId }) {
  await page.route(
    `${url}/blank`,
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 }
  );
  await page.goto(`${url}/blank`);
  await page.evaluate(
    (session) =>
      new Promise((resolve) => {
        localStorage.setItem('wingcall.session', session.token);
        const opening = indexedDB.open('keyval-store');
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('keyval').put(session.identity, 'identity');
        opening.onsuccess = () => resolve(opening.result.close());
      }),
    { token, identity: JSON.stringify({ user, deviceId }) }
  );
}
