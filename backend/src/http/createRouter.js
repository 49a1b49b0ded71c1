import { parseOrRefuse, Refusal } from '@wingcall/rules/errors.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import { id } from '@wingcall/rules/schemas.js';
import express from 'express';
import { admit, assertHasPolicy, bearerToken } from './access.js';

/** A path parameter named `id` or `…Id` that is not a UUID can name nothing. */
function checkIds(params) {
  for (const name of Object.keys(params).filter((key) => /^id$|Id$/.test(key))) {
    params[name] = id.safeParse(params[name]).data;
    if (!params[name]) throw new Refusal('not_found');
  }
}

/** The parser skips a request whose sender has gone. That must not pass for an empty edit. */
function jsonBodyOf(request) {
  const hasBody = request.get('content-length') > 0 || request.get('transfer-encoding');
  if (hasBody && request.body === undefined) {
    throw new Refusal('invalid', { message: 'Send the body as application/json.' });
  }
  return request.body ?? {};
}

/**
 * Mounts routes of the form `{ method, path, access, body?, query?, status?, handle }`.
 * `handle({ actor, viewer, params, body, query, request, response })` returns the JSON answer, or
 * nothing for 204. With `streams: true` it writes the response itself.
 */
export function createRouter({ identity }, routes) {
  const router = express.Router();

  for (const route of routes) {
    const { method, path, access, productionOf = (params) => params.productionId } = route;
    assertHasPolicy(`${method} ${path}`, route);

    // Runs before the body is read, so that a stranger's upload costs nothing.
    async function authorise(request, { locals }, next) {
      if (access.needsDevice) locals.actor = await identity.authenticate(bearerToken(request));
      checkIds(request.params);
      if (access.allows) {
        const productionId = await productionOf(request.params);
        locals.viewer = admit(access, await identity.viewerOf(locals.actor, productionId ?? null));
      }
      next();
    }

    async function answer(request, response) {
      const result = await route.handle({
        ...response.locals,
        params: request.params,
        body: route.body && parseOrRefuse(route.body, jsonBodyOf(request)),
        query: route.query && parseOrRefuse(route.query, request.query),
        request,
        response,
      });
      if (route.streams) return;
      if (result === undefined) response.status(204).end();
      else response.status(route.status ?? 200).json(result);
    }

    const readJson = route.body
      ? [express.json({ limit: route.maxBytes ?? LIMITS.requestBytes })]
      : [];
    router[method.toLowerCase()](path, authorise, ...readJson, answer);
  }
  return router;
}
