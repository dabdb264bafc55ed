import { chooseProviders } from '../providers';
import { muteWarnings } from '../util/log';
import { explain } from './advice';
import { probesOf, type Probe } from './probes';
import { readSettings, type Environment } from './settings';
import { rehearseCall } from './tuning';

/** Few enough that the times are the providers' own. */
const AT_ONCE = 6;

async function outcomeOf({ read, ...knobs }: Probe) {
  if (!read) return { mark: 'off', text: `Set ${knobs.address} to turn it on.` };
  const startedAt = performance.now();
  try {
    const value = await read();
    return { mark: 'ok', text: `${value} (${Math.round(performance.now() - startedAt)} ms)` };
  } catch (error) {
    return { mark: 'FAIL', text: explain(error, knobs) };
  }
}

/** Asks each provider and feed once, prints a line for each, and sets the exit code. */
export async function check(environment: Environment, isDemo: boolean) {
  const settings = readSettings(environment);
  const providers = await chooseProviders(settings);
  muteWarnings();
  await Promise.all([providers.warmUp(), rehearseCall()]);
  if (isDemo) console.log("Checking the demo's providers. None of this is real.");

  const probes = probesOf(settings, providers);
  const width = Math.max(...probes.map(({ name }) => name.length));
  const marks: string[] = [];
  for (let first = 0; first < probes.length; first += AT_ONCE) {
    const batch = probes.slice(first, first + AT_ONCE);
    for (const [name, outcome] of batch.map((probe) => [probe.name, outcomeOf(probe)] as const)) {
      const { mark, text } = await outcome;
      marks.push(mark);
      console.log(`${mark.padEnd(4)}  ${name.padEnd(width)}  ${text}`);
    }
  }
  await providers.close();

  const count = (wanted: string) => marks.filter((mark) => mark === wanted).length;
  console.log(`\n${count('ok')} working, ${count('FAIL')} failed, ${count('off')} off.`);
  process.exitCode = count('FAIL') ? 1 : 0;
}
