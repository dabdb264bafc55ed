import { pushDeviceSchema } from '@morning-board/contract';
import { deviceParams, scheduleBody } from '@morning-board/contract/requests';
import { randomBytes } from 'node:crypto';
import * as z from 'zod';

import { problems, type Api } from '../http/api';
import { Problem } from '../util/problem';
import type { Devices } from './devices';

export function pushRoutes(api: Api, devices: Devices) {
  const onDevice = { params: deviceParams, response: { 204: z.undefined(), ...problems } };

  api.post(
    '/push/devices',
    { schema: { summary: 'Register a device', response: { 201: pushDeviceSchema, ...problems } } },
    async (_request, reply) => {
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
