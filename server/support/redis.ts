import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A Redis on loopback that neither loads nor saves anything. The caller kills it. */
export async function startRedis(port: number) {
  const files = ['--save', '', '--dir', tmpdir(), '--dbfilename', `morning-board-${port}.rdb`];
  const redis = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(port), ...files]);
  await new Promise<void>((resolve, reject) => {
    redis.once('error', reject).once('exit', () => reject(new Error('redis-server stopped')));
    redis.stdout.on('data', (line: Buffer) => line.includes('Ready to accept') && resolve());
  });
  return redis;
}
