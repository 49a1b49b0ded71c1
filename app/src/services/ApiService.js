import { Refusal } from '@wingcall/rules/errors.js';
import { createEmitter } from '../utils/emitter.js';

const ANSWER_WITHIN_MS = 20_000;

/** Reads an answer's text. One that is not ours, such as a venue's Wi-Fi portal, is no connection. */
export function readAnswer(status, text) {
  if (status === 204) return undefined;
  let data;
  try {
    data = JSON.parse(text);
  } catch {
    throw new Refusal(status === 413 ? 'too_large' : 'unreachable');
  }
  if (status >= 200 && status < 300) return data;
  const { code, ...details } = data ?? {};
  throw code ? new Refusal(code, { ...details, status }) : new Refusal('unreachable');
}

/** Callers know their own abort by its name, which a phone's `fetch` does not give it. */
export const whyNoAnswer = (signal) =>
  signal?.aborted ? new DOMException('Aborted', 'AbortError') : new Refusal('unreachable');

/** The REST API. Every failure is a `Refusal`, except an abort that the caller asked for. */
export function createApiService({ apiUrl }) {
  const baseUrl = apiUrl.replace(/\/$/, '');
  const events = createEmitter();
  let token = null;

  const authHeaders = () => (token ? { Authorization: `Bearer ${token}` } : {});

  async function exchange(path, { signal, timeoutMs = ANSWER_WITHIN_MS, ...init }) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await fetch(baseUrl + path, { ...init, signal: controller.signal });
      return { response, text: await response.text() };
    } catch {
      throw whyNoAnswer(signal);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function request(method, path, { body, headers, ...options } = {}) {
    const sent = {
      ...authHeaders(),
      ...(body && { 'Content-Type': 'application/json' }),
      ...headers,
    };
    const { response, text } = await exchange(path, {
      method,
      headers: sent,
      body: body && JSON.stringify(body),
      ...options,
    });
    try {
      return {
        data: readAnswer(response.status, text),
        cursor: response.headers.get('Change-Cursor'),
      };
    } catch (refusal) {
      const wasOurToken = token && sent.Authorization === authHeaders().Authorization;
      if (refusal.code === 'signed_out' && wasOurToken) events.emit('signedOut');
      throw refusal;
    }
  }

  const withoutBody = (method) => async (path, options) =>
    (await request(method, path, options)).data;
  const withBody = (method) => (path, body, options) =>
    withoutBody(method)(path, { body, ...options });

  return {
    baseUrl,
    authHeaders,
    request,
    get: withoutBody('GET'),
    delete: withoutBody('DELETE'),
    post: withBody('POST'),
    patch: withBody('PATCH'),
    put: withBody('PUT'),
    setToken: (value) => (token = value),
    onSignedOut: (listener) => events.on('signedOut', listener),
  };
}
