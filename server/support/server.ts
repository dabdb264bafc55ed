import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const preload = (path: string) => ['--import', pathToFileURL(path).href];

interface Options {
  /** The whole environment: nothing is inherited, so no real provider can be reached by chance. */
  environment?: Record<string, string>;
  flags?: string[];
  /** A free one unless given. */
  port?: number;
  /** Runs the build in `dist`, or in the folder named, in place of the sources. */
  built?: boolean | string;
  /** The working directory; an empty one unless given. */
  cwd?: string;
}

/** Runs the real command in a process of its own. Rejects with its output if it exits first. */
export async function startServer({ environment, flags = [], port = 0, built, cwd }: Options) {
  const scratch = mkdtempSync(join(tmpdir(), 'morning-board-'));
  const dist = built === true ? here('../../dist') : built;
  const entry = dist ? join(dist, 'morning-board.js') : here('../src/cli.ts');
  const loader = built ? [] : preload(createRequire(import.meta.url).resolve('tsx'));
  const child = fork(entry, ['--port', String(port), ...flags], {
    cwd: cwd ?? scratch,
    env: { ...environment },
    execArgv: [...loader, ...preload(here('clock.js'))],
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const exited = once(child, 'close').then(([code]) => {
    rmSync(scratch, { recursive: true, force: true });
    return code as number | null;
  });

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const collect = (chunk: Buffer) => {
      output += chunk.toString();
      const address = /^Morning Board.*: (http\S+)\n/m.exec(output)?.[1];
      if (address) resolve(address.replace('localhost', '127.0.0.1'));
    };
    child.stdout?.on('data', collect);
    child.stderr?.on('data', collect);
    void exited.then((code) => reject(new Error(`Exited with ${code}:\n${output}`)));
  });

  return {
    url,
    port: Number(new URL(url).port),
    pid: child.pid,
    /** All that it has printed. */
    output: () => output,
    /** Ages the server's cache and back-offs without waiting. A minute expires an open quote. */
    async advanceClock(ms: number) {
      child.send(ms);
      await once(child, 'message');
    },
    /** Resolves with the exit code. SIGKILL is a crash. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
