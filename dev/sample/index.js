import { randomUUID } from 'node:crypto';
import { createMemberService } from '@wingcall/backend/src/features/members/MemberService.js';
import { createProductionService } from '@wingcall/backend/src/features/productions/ProductionService.js';
import { DAY_MS } from '@wingcall/rules/time.js';
import { deviceTimeZone } from '@wingcall/rules/zones.js';
import { seedBook } from './book.js';
import { seedCallTimes } from './callTimes.js';
import { seedChat } from './chat.js';
import { seedDevices } from './devices.js';
import { seedMedia } from './media.js';
import { seedPaperwork } from './paperwork.js';
import { PEOPLE } from './people.js';
import { seedRunsheet } from './runsheet.js';

/** Each part gets `{ context, productionId, people }`, with people by their key in `PEOPLE`. */
const PARTS = [
  seedRunsheet,
  seedBook,
  seedMedia,
  seedChat,
  seedCallTimes,
  seedPaperwork,
  seedDevices,
];

const dateIn = (days) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

/** Makes "The Night Ferry" in a database that does not have its people yet. */
export async function seedSample(context) {
  const { User } = context.database.models;
  if (await User.count({ where: { email: Object.values(PEOPLE).map(({ email }) => email) } }))
    return null;

  const people = Object.fromEntries(
    Object.entries(PEOPLE).map(([key, person]) => [key, { ...person, userId: randomUUID() }])
  );
  await User.bulkCreate(
    Object.values(people).map(({ userId, email, displayName }) => ({
      id: userId,
      email,
      displayName,
      createdAt: new Date(),
    }))
  );

  const { id: productionId } = await createProductionService(context).create(people.helen, {
    name: 'The Night Ferry',
    genre: 'musical',
    startDate: dateIn(-28),
    endDate: dateIn(35),
    timeZone: deviceTimeZone(),
  });
  const members = createMemberService(context);
  await context.sync.write({ productionId }, async (change) => {
    for (const { userId, role, departments, title } of Object.values(people)) {
      await change.update('members', await members.admit(change, userId, { role, departments }), {
        title,
      });
    }
  });

  for (const seedPart of PARTS) await seedPart({ context, productionId, people });
  return { productionId, people };
}
