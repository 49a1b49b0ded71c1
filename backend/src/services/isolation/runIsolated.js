import { fork } from 'node:child_process';
import { availableParallelism, constants, setPriority } from 'node:os';
import { Refusal } from '@wingcall/rules/errors.js';

const CHILD = new URL('./child.js', import.meta.url);
const MOST_AT_ONCE = Math.max(1, Math.floor(availableParallelism() / 2));
const MOST_WAITING = 32;

let running = 0;
const waiting = [];

async function inTurn(work) {
  if (running < MOST_AT_ONCE) running += 1;
  else if (waiting.length < MOST_WAITING) await new Promise((resolve) => waiting.push(resolve));
  else
    throw new Refusal('too_fast', {
      message: 'The server is busy with other files.',
      retryAfterSec: 10,
    });
  try {
    return await work();
  } finally {
    if (waiting.length > 0) waiting.shift()();
    else running -= 1;
  }
}

function giveWay({ pid }) {
  try {
    setPriority(pid, constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // The child has gone, or inherited a lower priority still, which it may not raise.
  }
}

function runInChild(moduleUrl, input, { timeoutMs, heapMb }) {
  return new Promise((resolve, reject) => {
    const child = fork(CHILD, {
      execArgv: [`--max-old-space-size=${heapMb}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      env: {},
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
    });
    // Linux gives each thread its own priority, so this must come before the child starts any.
    child.once('spawn', () => giveWay(child));
    child.on('error', reject);
    child.once('message', ({ result, refusal, fault }) => {
      child.kill('SIGKILL');
      if (refusal) reject(new Refusal(refusal.code, refusal));
      else if (fault) reject(fault);
      else resolve(result);
    });
    child.once('close', () => {
      const message = `That needs more than the limit of ${timeoutMs / 1000} seconds or ${heapMb} MB of memory. Try it in smaller parts.`;
      reject(new Refusal('over_limit', { message }));
    });
    child.send({ moduleUrl: String(moduleUrl), input });
  });
}

/**
 * Calls a module's default export in a child process with capped time and memory, so that no file
 * can stop a show. Input and result are structured clones, and a `Refusal` passes through.
 */
export const runIsolated = (moduleUrl, input, { timeoutMs = 30_000, heapMb = 512 } = {}) =>
  inTurn(() => runInChild(moduleUrl, input, { timeoutMs, heapMb }));
