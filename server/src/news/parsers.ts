import pLimit from 'p-limit';
import { pool, type Pool } from 'workerpool';

import { feedWorkerCode } from '../startup/files';
import { USUAL_MAX_BYTES } from '../upstream/transport';
import { SECOND } from '../util/time';
import type { Digest } from './feedWorker';

const MAX_PARSE_MS = 4 * SECOND;
/** Enough for the text of a 5 MB feed and one part of it, parsed. */
const MAX_HEAP_MB = 30;
/** More room for new objects parses faster. A large feed needs the memory more. */
const YOUNG_HEAP_MB = { usual: 12, large: 3 };
/** Two, so that one slow publisher holds up no other. */
const LARGE_FEEDS_IN_MEMORY = 2;

const REHEARSAL_ITEM = `<item><title>A <![CDATA[<b>title</b>]]> &amp; more</title>
  <link>/story</link><pubDate>Mon, 06 Jul 2026 08:00:00 GMT</pubDate></item>`;

const oneThread = (code: string, maxYoungGenerationSizeMb: number) =>
  pool(code, {
    maxWorkers: 1,
    workerType: 'thread',
    workerThreadOpts: {
      eval: true,
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB, maxYoungGenerationSizeMb },
    },
  });

/** Parses feeds off the server's thread. Large ones have a thread apart, so they delay no other. */
export class FeedParsers {
  readonly #usual: Pool;
  readonly #inLargeThread = pLimit(1);
  readonly #inMemory = pLimit(LARGE_FEEDS_IN_MEMORY);

  static async start() {
    return new FeedParsers(await feedWorkerCode());
  }

  private constructor(private readonly code: string) {
    this.#usual = oneThread(code, YOUNG_HEAP_MB.usual);
  }

  /**
   * Rejects when the feed takes more than its time or memory; its thread is then replaced.
   * A large feed's bytes move to the thread, and are empty afterwards.
   */
  async digest(bytes: Uint8Array, url: string, contentType = '') {
    const digestIn = async (threads: Pool, transfer: object[] = []) =>
      threads
        .exec<Digest>('digest', [bytes, url, contentType, Date.now()], { transfer })
        .timeout(MAX_PARSE_MS);
    if (bytes.length <= USUAL_MAX_BYTES) return digestIn(this.#usual);

    // One at a time, each in a new thread: ending it is the one way to get its memory back.
    return this.#inLargeThread(() => {
      const own = oneThread(this.code, YOUNG_HEAP_MB.large);
      return digestIn(own, [bytes.buffer]).finally(() => own.terminate(true));
    });
  }

  /** Resolves when there is room for one more large feed, which it keeps until `reading` ends. */
  roomFor(reading: Promise<unknown>) {
    return new Promise<void>((admit) => {
      void this.#inMemory(() => {
        admit();
        return Promise.allSettled([reading]);
      });
    });
  }

  /** Starts the thread and compiles the parser before the first visitor has to wait. */
  async warmUp() {
    const feed = `<rss version="2.0"><channel>${REHEARSAL_ITEM.repeat(160)}</channel></rss>`;
    await this.digest(Buffer.from(feed), 'https://feed.invalid').catch(() => undefined);
  }

  async close() {
    await this.#usual.terminate(true);
  }
}
