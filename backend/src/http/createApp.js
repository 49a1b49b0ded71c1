import { Refusal } from '@wingcall/rules/errors.js';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createRouter } from './createRouter.js';
import { toRefusal } from './toRefusal.js';
import { serveWebApp } from './webApp.js';

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // React Native for Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    mediaSrc: ["'self'", 'blob:'],
    frameSrc: ["'self'", 'blob:'],
    connectSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
  },
};

export function createApp(context, routes) {
  const { settings, logger, webRoot } = context;
  const app = express();
  app.set('trust proxy', settings.trustProxy ?? false);
  app.set('etag', false);
  app.use(helmet({ contentSecurityPolicy, crossOriginResourcePolicy: !settings.webOrigins }));
  if (settings.webOrigins) {
    app.use(cors({ origin: settings.webOrigins, exposedHeaders: '*', maxAge: 3600 }));
  }
  app.use(compression());
  app.use((request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(context, routes));
  if (webRoot) app.use(serveWebApp(webRoot));
  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use((error, request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = toRefusal(
      error,
      logger.child({ method: request.method, route: request.route?.path })
    );
    if (refusal.details.retryAfterSec)
      response.set('Retry-After', String(refusal.details.retryAfterSec));
    response.status(refusal.status).type('json').json(refusal);
  });
  return app;
}
