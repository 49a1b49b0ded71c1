import { Refusal } from '@wingcall/rules/errors.js';

process.on('message', async ({ moduleUrl, input }) => {
  try {
    const { default: work } = await import(moduleUrl);
    process.send({ result: await work(input) });
  } catch (error) {
    process.send(
      error instanceof Refusal
        ? { refusal: error.toJSON() }
        : { fault: new Error(error?.stack ?? error) }
    );
  }
});
