import assert from 'node:assert/strict';

/**
 * `call` resolves to `{ status, body, headers }` whatever the answer. `get`, `post` and the rest
 * insist on success and resolve to the body. A body may be JSON or `FormData`.
 */
export function createApiClient(url, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes) : bytes,
    };
  }

  const insisting = (method) => async (path, body, headers) => {
    const answer = await call(method, path, body, headers);
    if (answer.status >= 300)
      assert.fail(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    call,
    get: insisting('GET'),
    post: insisting('POST'),
    patch: insisting('PATCH'),
    put: insisting('PUT'),
    delete: insisting('DELETE'),
  };
}
