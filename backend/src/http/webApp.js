import express from 'express';
import expressStaticGzip from 'express-static-gzip';

const FINGERPRINTED = /[.-][0-9a-f]{32}\./;

/** Serves the built web app, with its page at every address that a browser can navigate to. */
export function serveWebApp(webRoot) {
  const files = expressStaticGzip(webRoot, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(response, file) {
        const lasting = FINGERPRINTED.test(file);
        response.set('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });

  return express.Router().use(files, (request, response, next) => {
    if (request.method !== 'GET' || !request.get('accept')?.includes('text/html')) return next();
    request.url = '/index.html';
    files(request, response, next);
  });
}
