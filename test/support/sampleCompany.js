import { seedSample } from '../../dev/sample/index.js';
import { signIn } from './company.js';

const ONE_OF_EACH_ROLE = {
  musician: 'priya',
  cast: 'rosa',
  crew: 'kofi',
  stageManager: 'imogen',
  admin: 'helen',
};

/** The sample production with a live show: a signed-in person `byRole`, and `rows` of every kind. */
export async function openSampleCompany(server) {
  const { productionId, people } = await seedSample(server.context);
  const at = `/productions/${productionId}`;
  const byRole = {};
  for (const [role, key] of Object.entries(ONE_OF_EACH_ROLE))
    byRole[role] = await signIn(server, people[key].displayName, people[key]);

  const [runsheet] = await byRole.admin.get(`${at}/runsheets`);
  await byRole.stageManager.post(`${at}/sessions`, { runsheetId: runsheet.id });
  const { rows } = await byRole.stageManager.get(`${at}/changes`);
  const room = rows.rooms.find(({ kind }) => kind === 'company');
  rows.messages = await byRole.admin.get(`${at}/rooms/${room.id}/messages`);
  return { productionId, at, byRole, rows };
}

/** A route's path, with each parameter from `valueOf(name, precedingSegment)`. */
export const fillPath = (path, valueOf) =>
  path.replace(/(?<=([\w-]*)\/):(\w+)/g, (match, segment, name) => valueOf(name, segment));
