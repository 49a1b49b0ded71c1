import { randomUUID } from 'node:crypto';
import { createCodeService } from './CodeService.js';

export function createSignInService(context) {
  const { database, identity, clock } = context;
  const { User } = database.models;
  const codes = createCodeService(context, { purpose: 'sign-in', action: 'sign in to Wingcall' });

  return {
    sendCode: codes.send,

    async withCode({ email, code, deviceName, platform }) {
      await codes.check(email, code);
      const newcomer = { id: randomUUID(), email, createdAt: new Date(clock.now()) };
      await User.bulkCreate([newcomer], { ignoreDuplicates: true });
      const user = await User.findOne({ where: { email }, raw: true });
      return {
        ...(await identity.addDevice({ userId: user.id, name: deviceName, platform })),
        user,
      };
    },
  };
}
