import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { createCipher } from './cipher.js';
import { logSerializers } from './logger.js';
import { authenticate } from './middleware/authenticate.js';
import { handleErrors, notFound } from './middleware/errors.js';
import { limitByAthlete } from './middleware/rateLimits.js';
import { accountRoutes } from './routes/account.js';
import { billingRoutes, storeNotificationRoutes } from './routes/billing.js';
import { healthRoutes } from './routes/health.js';
import { mediaRoutes } from './routes/media.js';
import { signInRoutes } from './routes/signIn.js';
import { stravaEventRoutes, stravaRoutes } from './routes/strava.js';
import { syncRoute } from './routes/sync.js';
import { keepUpWithStrava } from './stravaGrants.js';

function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createApp({ settings, logger, pool, identity, strava, stores, clock }) {
  const cipher = createCipher(settings.ENCRYPTION_KEY);
  const deps = { settings, logger, pool, identity, strava, stores, clock, cipher };
  const needsSession = [authenticate(deps), limitByAthlete(settings.REQUESTS_PER_MINUTE)];
  keepUpWithStrava(deps);

  return (
    express()
      .set('trust proxy', settings.TRUSTED_PROXIES)
      .disable('etag')
      .use(pinoHttp({ logger, serializers: logSerializers, wrapSerializers: false }))
      .use(helmet(), forbidCaching, compression({ level: 1, threshold: '8kb' }))
      // Nearly every request is a sync, so it passes no other route.
      .post('/sync', needsSession, syncRoute(deps))
      .use(
        healthRoutes(deps),
        signInRoutes(deps),
        storeNotificationRoutes(deps),
        stravaEventRoutes(deps),
      )
      // Every route below needs a session.
      .use(needsSession, mediaRoutes(deps))
      .use(express.json(), accountRoutes(deps), stravaRoutes(deps), billingRoutes(deps))
      .use(notFound, handleErrors)
  );
}
