import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { createServer } from '@wingcall/backend/src/createServer.js';
import { openDatabase } from '@wingcall/backend/src/services/database.js';
import { createDiskFileStore } from '@wingcall/backend/src/services/DiskFileStore.js';
import { createLogger } from '@wingcall/backend/src/services/logger.js';
import { createSmtpMailSender } from '@wingcall/backend/src/services/SmtpMailSender.js';
import { createLocalPushGateway } from './localPushGateway.js';
import { codeIn, startMailCatcher } from './mailCatcher.js';
import { startMailPage } from './mailPage.js';
import { DEV_DATABASE_URL, ensureDatabase } from './postgres.js';
import { seedSample } from './sample/index.js';

const SENDER = 'Wingcall <stage-door@wingcall.test>';

function announce(mail) {
  const code = codeIn(mail);
  console.log(
    code ? `Code for ${mail.recipients}: ${code}` : `Mail to ${mail.recipients}: ${mail.subject}`
  );
}

/** The real server, handed a mail catcher and the local push gateway. */
export async function startDevServer({ host, apiPort, apiUrl, mailPort, callerUrl, followerUrl }) {
  await ensureDatabase(DEV_DATABASE_URL);
  const mail = await startMailCatcher({ onMail: announce });
  const mailPage = await startMailPage(mail.mails, mailPort);

  const server = await createServer({
    settings: {
      publicUrl: apiUrl,
      appUrl: callerUrl,
      webOrigins: [callerUrl, followerUrl],
      appSecret: randomBytes(32).toString('hex'),
      operatorContact: SENDER,
    },
    logger: createLogger({ level: 'warn' }),
    clock: { now: Date.now },
    database: await openDatabase(DEV_DATABASE_URL),
    mailSender: createSmtpMailSender({ url: mail.url, from: SENDER }),
    fileStore: await createDiskFileStore(fileURLToPath(new URL('./.storage', import.meta.url))),
    ...createLocalPushGateway(),
  });
  await seedSample(server.context);
  await server.listen(apiPort, host);

  return {
    async close() {
      mailPage.close();
      await server.close();
      await mail.close();
    },
  };
}
