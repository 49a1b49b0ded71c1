// `npm run dev`: the server with local stand-ins, a sample production, and the app under Expo.
import { parseArgs } from 'node:util';
import { DevProblem } from './DevProblem.js';
import { startExpo } from './expo.js';
import { chooseAddresses } from './network.js';
import { PEOPLE } from './sample/people.js';
import { startDevServer } from './server.js';

function welcome({ callerUrl, followerUrl, mailUrl, phoneUrl }) {
  const people = Object.values(PEOPLE).map(
    ({ email, displayName, title }) => `  ${email.padEnd(24)}${displayName}, ${title}`
  );
  return [
    '\nWingcall is ready. Open these side by side:\n',
    `  Caller    ${callerUrl}   sign in as ${PEOPLE.imogen.email}`,
    `  Follower  ${followerUrl}   sign in as ${PEOPLE.kofi.email}`,
    ...(phoneUrl ? [`  Phone     ${phoneUrl}   in Expo Go, on the same Wi-Fi`] : []),
    `\nSign-in codes appear here, and all mail at ${mailUrl}`,
    '\nThe sample company (any other address starts a new account):\n',
    ...people,
    '\nCtrl-C stops everything.\n',
  ].join('\n');
}

const running = [];
let isStopping = false;

async function stop(exitCode) {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(running.map((part) => part.close()));
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));

try {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const addresses = await chooseAddresses(values);
  running.push(await startDevServer(addresses));
  console.log('Bundling the app. The first time takes about a minute.');
  const expo = startExpo(addresses, { onExit: () => stop(1) });
  running.push(expo);
  await expo.ready;
  console.log(welcome(addresses));
} catch (error) {
  console.error(error instanceof DevProblem ? error.message : error);
  await stop(1);
}
