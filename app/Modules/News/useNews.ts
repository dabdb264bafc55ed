import { FAILED_HEADER, type Headline, headlineSchema } from '@morning-board/contract';
import * as z from 'zod/mini';

import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { useNow } from '@Hooks/useNow';
import { callBackend, isPartial, readReply } from '@Services/Backend/client';
import { BackendError } from '@Services/Backend/failure';
import { storedCache } from '@Services/Engine/cache';
import type { LoadContext, ModuleSource } from '@Types/moduleSource';
import type { ModuleState } from '@Types/moduleState';
import { allStaleSince, withoutData } from '@Utils/payloads';
import { lenientList } from '@Utils/schemas';

import { newsPreference } from './preference';
import { freshHeadlines, isChosen, worthKeeping } from './rules';

const INTERVAL = 15 * MINUTE;

const listSchema = lenientList(headlineSchema);

const cache = storedCache({
  name: 'news',
  version: 2,
  schema: listSchema,
  migrate: (payload) => z.object({ headlines: z.unknown() }).safeParse(payload).data?.headlines,
});

async function loadHeadlines(
  params: object,
  { signal, previous, followUp }: LoadContext<Headline[]>,
) {
  const response = await callBackend({ url: '/news', params, signal });
  const answered = readReply(listSchema, response);
  const partial = isPartial(response);
  const incomplete = partial || response.headers[FAILED_HEADER] !== undefined;
  // The last headlines of a slow or failing feed hold their places until it answers.
  const payload = worthKeeping(
    [...answered, ...((incomplete && previous?.payload) || [])],
    Date.now(),
  );

  // That there is no news can only be said of feeds that answered.
  const mayBeMore = incomplete && (followUp || !partial);
  if (mayBeMore && freshHeadlines(answered, Date.now()).length === 0) {
    throw new BackendError('providerFailing');
  }
  return { payload, partial };
}

export const newsSource: ModuleSource<Headline[]> = {
  name: 'news',
  interval: () => INTERVAL,
  remote: { provider: 'A news source', minInterval: INTERVAL, staleSince: allStaleSince },
  request() {
    const preference = newsPreference.get();
    const params = {
      categories: [...preference.categories].sort().join(),
      sources: [...preference.sourceIds].sort().join() || undefined,
    };
    return {
      inputs: JSON.stringify(params),
      cache,
      standIn: (saved) => saved.filter((headline) => isChosen(headline, preference)),
      load: (context) => loadHeadlines(params, context),
    };
  },
};

/** The headlines of the last day, newest first. None means that the feeds have just said so. */
export function useNews(): ModuleState<Headline[]> {
  const now = useNow();
  const state = useModuleState(newsSource);
  if (!('payload' in state)) return state;
  const payload = freshHeadlines(state.payload, now);
  const unknown = payload.length === 0 && (state.status === 'stale' || state.awaitsRest);
  return unknown ? withoutData(state) : { ...state, payload };
}
