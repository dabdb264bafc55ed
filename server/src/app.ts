import swagger from '@fastify/swagger';
import { healthSchema, DEMO_HEADER, type Health } from '@morning-board/contract';
import Fastify, { type FastifyReply } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import * as z from 'zod';

import { version } from '../package.json';
import { assetRoutes } from './assets/routes';
import { Cache } from './cache/cache';
import { connectRedis } from './cache/redis';
import { SharedReadings } from './cache/sharedReadings';
import type { Api } from './http/api';
import { sendError } from './http/errors';
import { SharedBodies } from './http/json';
import { readBodiesAsJson } from './http/jsonBody';
import { rateLimit } from './http/rateLimit';
import { webApp } from './http/webApp';
import { newsRoutes } from './news/routes';
import { placeRoutes } from './places/routes';
import { chooseProviders } from './providers';
import { devicesInMemory, devicesInRedis } from './push/devices';
import { pushRoutes } from './push/routes';
import { quoteRoutes } from './quotes/routes';
import { driveRoutes } from './route/routes';
import type { Settings } from './startup/settings';
import { Problem } from './util/problem';
import { SECOND } from './util/time';
import { weatherRoutes } from './weather/routes';

const MAX_BODY_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 15 * SECOND;

interface AppOptions {
  webRoot: string;
  isDemo?: boolean;
}

export async function buildApp(settings: Settings, { webRoot, isDemo }: AppOptions) {
  const { tls, TRUST_PROXY: trustProxy } = settings;
  const everyReply = {
    'x-content-type-options': 'nosniff',
    ...(isDemo && { [DEMO_HEADER]: '1' }),
    ...((tls || trustProxy) && { 'strict-transport-security': 'max-age=31536000' }),
  };

  const app = Fastify({
    ...(tls && { https: tls }),
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives during the drain is served like any other.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      sendError(error, request, (reply as FastifyReply).headers(everyReply)),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Not Found.' }));
  readBodiesAsJson(app);
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(everyReply);
    const cameInClear = trustProxy && request.headers['x-forwarded-proto'] === 'http';
    done(cameInClear ? new Problem(403, 'This server answers over HTTPS only.') : undefined);
  });

  const redis = settings.REDIS_URL ? await connectRedis(settings.REDIS_URL) : undefined;
  app.addHook('onClose', async () => redis?.disconnect());
  const shared = {
    cache: new Cache(redis && new SharedReadings(redis)),
    bodies: new SharedBodies(),
  };
  const providers = chooseProviders(settings);

  await app.register(async (scope) => {
    await scope.register(swagger, {
      openapi: { openapi: '3.1.0', info: { title: 'Morning Board', version } },
      transform: jsonSchemaTransform,
    });
    const api: Api = scope.withTypeProvider();
    api.addHook('onRequest', (_request, reply, done) => {
      // A browser that stored replies would keep their coordinates after Delete data.
      reply.header('cache-control', 'no-store');
      done();
    });

    // Ahead of the rate limit, so that a load balancer's probes are never refused.
    const health: Health = {
      status: 'ok',
      placeSearch: providers.places?.finds ?? 'none',
      placeCredit: providers.places?.credit,
    };
    api.get('/health', { schema: { response: { 200: healthSchema } } }, () => health);

    await api.register(async (limited: Api) => {
      limited.addHook('onRequest', rateLimit(settings.RATE_LIMIT_PER_MINUTE, redis));
      weatherRoutes(limited, providers.weather, shared);
      driveRoutes(limited, providers.route);
      newsRoutes(limited, settings, shared);
      quoteRoutes(limited, providers.quotes, shared);
      assetRoutes(limited, providers.quotes, shared);
      placeRoutes(limited, providers.places);
      pushRoutes(limited, redis ? devicesInRedis(redis) : devicesInMemory());
      const hidden = { hide: true, response: { 200: z.unknown() } };
      limited.get('/openapi.json', { schema: hidden }, (_request, reply) => {
        shared.bodies.send(reply, 'openapi', [], () => scope.swagger());
      });
    });
  });
  await app.register(webApp, { root: webRoot });
  return app;
}
