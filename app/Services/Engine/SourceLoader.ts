import { type QueryKey, QueryObserver } from '@tanstack/react-query';

import { CALL_TIMEOUT } from '@Constants/durations';
import { BackendError, causeOf, NO_NETWORK } from '@Services/Backend/failure';
import type { Presence } from '@Services/Device/presence';
import type { Loaded, ModuleSource, SourceRequest } from '@Types/moduleSource';
import type { ModuleState } from '@Types/moduleState';
import { withDeadline } from '@Utils/deadline';
import { withoutData } from '@Utils/payloads';

import { queryClient } from './queryClient';
import {
  type Failure,
  LOAD_GRACE,
  nextLoadAt,
  type Progress,
  pullMayLoad,
  retryAfterOf,
  retryWait,
  soundData,
  staleSinceOf,
} from './schedule';

const DEVICE_FAULT = 'Could not read this from the device';

let gathering: Promise<void> | undefined;

/** Replies that came while the app was busy go on together, so that they are drawn in one pass. */
const withOtherReplies = () =>
  (gathering ??= new Promise((resolve) => {
    setTimeout(() => {
      gathering = undefined;
      resolve();
    });
  }));

/** Keeps one request of one source loaded. New inputs get a new loader. */
export class SourceLoader<Payload> implements Progress<Payload> {
  readonly inputs: string;
  failure: Failure | undefined;
  /** A load is wanted ahead of the schedule. The device is always read once. */
  wanted: boolean;
  /** Settles when the load in flight has, however it ends. */
  loading: Promise<void> | undefined;

  private followUp = false;
  private freshUntil = 0;
  private adopted: Loaded<Payload> | undefined;
  private readonly observer: QueryObserver<Loaded<Payload>>;
  /** Cancels the load in flight, and drops the data from memory. */
  readonly stop: () => void;

  constructor(
    readonly source: ModuleSource<Payload>,
    private readonly request: SourceRequest<Payload>,
    readonly queryKey: QueryKey,
    private readonly onChange: () => void,
  ) {
    this.inputs = request.inputs;
    this.wanted = !source.remote;
    this.observer = new QueryObserver(queryClient, {
      queryKey,
      queryFn: ({ signal }) => this.fetch(signal),
      enabled: false,
    });
    const unsubscribe = this.observer.subscribe(() => undefined);
    this.stop = () => {
      unsubscribe();
      queryClient.removeQueries({ queryKey, exact: true });
    };
  }

  get data() {
    return this.observer.getCurrentQuery().state.data;
  }

  get dependency() {
    return this.request.dependsOn?.(this.data);
  }

  /** Whether what it has may be about to change. A slow follow-up holds nobody up. */
  get checking() {
    return this.loading ? !this.followUp : this.wanted;
  }

  /** Takes up the saved answer: at the start, and when another tab has loaded a newer one. */
  adoptCache() {
    const saved = this.request.cache?.get();
    if (!saved || saved === this.adopted) return;
    this.adopted = saved;
    if (saved.fetchedAt === this.data?.fetchedAt) return;

    if (saved.inputs === this.inputs) {
      queryClient.setQueryData(this.queryKey, saved);
      if (!staleSinceOf(this)) this.failure = undefined;
    } else if (!this.data) {
      const payload = this.request.standIn?.(saved.payload);
      if (payload === undefined) return;
      queryClient.setQueryData(this.queryKey, { ...saved, payload, awaitsRest: false });
    }
  }

  private async fetch(signal: AbortSignal): Promise<Loaded<Payload>> {
    const { data: previous, followUp } = this;
    const loading = this.request.load({ signal, previous, followUp });
    const { payload, partial, onKept } = await withDeadline(loading, CALL_TIMEOUT);
    // Before any timer, since Android holds those for as long as the app is in the background.
    const fetchedAt = Date.now();
    if (this.source.remote) await withOtherReplies();
    // The data may have been deleted meanwhile, or the board switched.
    if (signal.aborted) throw new Error('Cancelled');

    const awaitsRest = partial === true && !followUp;
    const loaded = { inputs: this.inputs, payload, fetchedAt, awaitsRest };
    this.adopted = loaded;
    this.request.cache?.set(loaded);
    onKept?.();
    return loaded;
  }

  private settle(error: unknown) {
    this.loading = undefined;
    const fault = error ?? (staleSinceOf(this) && new BackendError('providerFailing'));
    const count = (this.failure?.count ?? 0) + 1;
    this.failure = fault
      ? { error: fault, count, at: Date.now(), wait: retryWait(count, fault) }
      : undefined;
    this.onChange();
  }

  load() {
    this.followUp = !this.wanted && this.data?.awaitsRest === true;
    this.wanted = false;
    this.loading = this.observer.refetch().then(({ error }) => this.settle(error));
  }

  readonly retry = () => {
    this.wanted = !this.loading;
    this.onChange();
  };

  pull(now: number) {
    this.wanted ||= !this.loading && pullMayLoad(this, now);
  }

  /** The user or the network is back, so a failed load waits only as long as the backend asked. */
  resume() {
    if (this.failure) this.failure.wait = retryAfterOf(this.failure.error);
    if (!this.source.remote) this.wanted = true;
  }

  /** Infinity while it is loading, or cannot load. */
  dueAt(now: number, { online, foreground, boardShown, touchedAt }: Presence): number {
    if (this.loading || !foreground || (this.source.remote && !online)) return Infinity;
    if (this.wanted) return now;
    return nextLoadAt(this, { now, boardShown, untouchedFor: now - touchedAt });
  }

  /** When its data turns stale. Data that was fresh as its interval shrank gets time to reload. */
  staleAt(now: number, { touchedAt }: Presence): number {
    const data = soundData(this);
    if (!data || now < data.fetchedAt) return (this.freshUntil = 0);
    if (!this.source.remote) return Infinity;
    const interval = this.source.interval(data.payload, { now, untouchedFor: now - touchedAt });
    const reprieve = Math.min(this.freshUntil, now + LOAD_GRACE);
    return (this.freshUntil = Math.max(data.fetchedAt + interval + LOAD_GRACE, reprieve));
  }

  state(now: number, presence: Presence): ModuleState<Payload> {
    const { source, data, failure } = this;
    const offline = source.remote !== undefined && !presence.online;
    const fault =
      failure && (source.remote ? causeOf(failure.error, source.remote.provider) : DEVICE_FAULT);
    const cause = offline ? NO_NETWORK : fault;
    const retry = failure && !offline ? this.retry : undefined;

    if (!data && fault === DEVICE_FAULT) return { status: 'error', message: fault, retry };
    if (!data) return withoutData({ cause, retry });
    const status = offline || now >= this.staleAt(now, presence) ? 'stale' : 'ready';
    const updatedAt = Date.parse(staleSinceOf(this) ?? '') || data.fetchedAt;
    return { status, payload: data.payload, updatedAt, awaitsRest: data.awaitsRest, cause, retry };
  }
}
