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
import { admission } from './http/admission';
import type { Api } from './http/api';
import { sendError } from './http/errors';
import { SharedBodies } from './http/json';
import { readBodiesAsJson } from './http/jsonBody';
import { cameInPrivate } from './http/tlsOnly';
import { webApp } from './http/webApp';
import { newsRoutes } from './news/routes';
import { placeRoutes } from './places/routes';
import type { Providers } from './providers';
import { pushRoutes } from './push/routes';
import { quoteRoutes } from './quotes/routes';
import { driveRoutes } from './route/routes';
import type { Settings } from './startup/settings';
import { isLoopback } from './util/addresses';
import { Problem } from './util/problem';
import { SECOND } from './util/time';
import { weatherRoutes } from './weather/routes';

const MAX_BODY_BYTES = 1024;
const HTTPS_ONLY =
  'This server answers over HTTPS only. A proxy must be trusted and send X-Forwarded-Proto: https.';

interface AppOptions {
  webRoot: string;
  isDemo?: boolean;
  /** How long a client has to send its whole request. */
  requestTimeout?: number;
}

/** A proxy on this machine is believed unless TRUST_PROXY says otherwise. */
const localProxy = (address: string, hop: number) => hop === 0 && isLoopback(address ?? '');

export async function buildApp(settings: Settings, providers: Providers, options: AppOptions) {
  const { webRoot, isDemo, requestTimeout = 15 * SECOND } = options;
  const { tls, TRUST_PROXY: trustProxy } = settings;
  const everyReply = {
    'x-content-type-options': 'nosniff',
    ...(isDemo && { [DEMO_HEADER]: '1' }),
    ...((tls || trustProxy) && { 'strict-transport-security': 'max-age=31536000' }),
  };

  // Left alone, Node looks for late requests every 30 s, and gives them its 60 s for headers.
  const timeouts = {
    requestTimeout,
    headersTimeout: requestTimeout,
    connectionsCheckingInterval: requestTimeout / 30,
  };
  const app = Fastify({
    http: timeouts,
    ...(tls && { https: { ...tls, ...timeouts, handshakeTimeout: requestTimeout } }),
    trustProxy: trustProxy ?? localProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout,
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
  const listensOnLoopback = isLoopback(settings.HOST);
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(everyReply);
    // A load balancer probes the port directly.
    if (cameInPrivate(request, listensOnLoopback) || request.routeOptions.url === '/health') done();
    else done(new Problem(403, HTTPS_ONLY));
  });

  const redis = settings.REDIS_URL ? await connectRedis(settings.REDIS_URL) : undefined;
  app.addHook('onClose', async () => {
    redis?.disconnect();
    await providers.close();
  });
  const shared = {
    cache: new Cache(redis && new SharedReadings(redis)),
    bodies: new SharedBodies(),
  };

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
      limited.addHook('onRequest', admission(settings.RATE_LIMIT_PER_MINUTE, redis, shared.bodies));
      weatherRoutes(limited, providers.weather, shared);
      driveRoutes(limited, providers.route);
      newsRoutes(limited, providers.news, shared);
      quoteRoutes(limited, providers.quotes, shared);
      assetRoutes(limited, providers.quotes, shared);
      placeRoutes(limited, providers.places);
      pushRoutes(limited, settings.RATE_LIMIT_PER_MINUTE, redis);
      const hidden = { hide: true, response: { 200: z.unknown() } };
      limited.get('/openapi.json', { schema: hidden }, (_request, reply) => {
        shared.bodies.send(reply, 'openapi', [], () => scope.swagger());
      });
    });
  });
  await app.register(webApp, { root: webRoot });
  return app;
}
