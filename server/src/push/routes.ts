import { pushDeviceSchema } from '@morning-board/contract';
import { deviceParams, scheduleBody } from '@morning-board/contract/requests';
import type { Redis } from 'ioredis';
import { randomBytes } from 'node:crypto';
import * as z from 'zod';

import { clientOf } from '../http/admission';
import { problems, type Api } from '../http/api';
import { rateLimit } from '../http/rateLimit';
import { timesDefault } from '../startup/settings';
import { Problem } from '../util/problem';
import { HOUR } from '../util/time';
import { devicesInMemory, devicesInRedis } from './devices';

/** At this rate, one client's records expire before they can fill the store. */
const NEW_DEVICES_PER_HOUR = 30;

export function pushRoutes(api: Api, requestsPerMinute: number, redis: Redis | undefined) {
  const devices = redis ? devicesInRedis(redis) : devicesInMemory();
  // An operator who raises the request limit has many people behind one address.
  const count = Math.floor(NEW_DEVICES_PER_HOUR * timesDefault(requestsPerMinute));
  const refusal = `More than ${count} new devices in an hour. Try again later.`;
  const countRegistration = rateLimit({ name: 'devices', count, perMs: HOUR, refusal }, redis);
  const onDevice = { params: deviceParams, response: { 204: z.undefined(), ...problems } };

  api.post(
    '/push/devices',
    { schema: { summary: 'Register a device', response: { 201: pushDeviceSchema, ...problems } } },
    async (request, reply) => {
      await countRegistration(clientOf(request));
      const id = randomBytes(16).toString('base64url');
      await devices.add(id);
      return reply.code(201).send({ id });
    },
  );

  api.put(
    '/push/devices/:id/schedule',
    { schema: { ...onDevice, summary: 'Set or renew the reminder', body: scheduleBody } },
    async ({ params, body }, reply) => {
      const isKnown = await devices.setSchedule(params.id, body);
      if (!isKnown) throw new Problem(404, 'This device is not registered.');
      return reply.code(204).send();
    },
  );

  api.delete(
    '/push/devices/:id/schedule',
    { schema: { ...onDevice, summary: 'Cancel the reminder' } },
    async ({ params }, reply) => {
      await devices.setSchedule(params.id, null);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/push/devices/:id',
    { schema: { ...onDevice, summary: 'Forget the device' } },
    async ({ params }, reply) => {
      await devices.remove(params.id);
      return reply.code(204).send();
    },
  );
}
