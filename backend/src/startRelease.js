import { existsSync } from 'node:fs';
import { createServer } from './createServer.js';
import { openDatabase } from './services/database.js';
import { createDiskFileStore } from './services/DiskFileStore.js';
import { createLogger } from './services/logger.js';
import { createSmtpMailSender } from './services/SmtpMailSender.js';
import { readSettings, SettingError } from './settings.js';

const blame = (setting, problem) => (error) => {
  throw new SettingError(setting, `${problem} (${error.message || error.name})`);
};

function warnOfMissingParts({ logger, webRoot, pushGateway }) {
  if (webRoot && !existsSync(webRoot))
    logger.warn('Only the API is served. For the web app, run "npm run build" and restart');
  if (!pushGateway) logger.warn('No push gateway was handed in, so no pushes are sent');
}

/** Starts the server from its settings, with whatever else the entry point hands in. */
export async function startRelease(handedIn) {
  try {
    const settings = readSettings(process.env);
    const logger = createLogger();
    const server = await createServer({
      settings,
      logger,
      clock: { now: Date.now },
      fileStore: await createDiskFileStore(settings.storageDir).catch(
        blame('STORAGE_DIR', 'cannot be written to')
      ),
      database: await openDatabase(settings.databaseUrl).catch(
        blame('DATABASE_URL', 'names a database that cannot be opened')
      ),
      mailSender: createSmtpMailSender(settings.mail),
      ...handedIn,
    });
    await server
      .listen(settings.port, settings.host)
      .catch(blame('PORT', 'cannot be used on HOST'));
    warnOfMissingParts(server.context);
    logger.info({ url: settings.publicUrl }, 'Wingcall is ready');
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
  } catch (error) {
    if (!(error instanceof SettingError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
