import { headlinesSchema } from '@morning-board/contract';
import * as z from 'zod/mini';

import { MINUTE } from '@Constants/durations';
import { useModuleState } from '@Hooks/useModuleState';
import { callBackend, isPartial, readReply } from '@Services/Backend/client';
import { awaitingReply } from '@Services/Backend/failure';
import { useOnline } from '@Services/Device/presence';
import { newsPreference } from '@Services/Saved/newsPreference';
import { validItems } from '@Services/Storage/savedValue';
import type { ModuleState } from '@Types/moduleState';
import { allStaleSince } from '@Utils/payloads';

import { freshHeadlines } from './rules';

const listSchema = z.array(z.unknown());

const payloadSchema = z.object({
  headlines: headlinesSchema,
  /** A slow feed was left out, and has not been asked for again yet. */
  awaitingRest: z.boolean(),
  staleSince: z.optional(z.string()),
});
type News = z.infer<typeof payloadSchema>;

export function useNews(): ModuleState<News> {
  const online = useOnline();
  const { categories, sourceIds } = newsPreference.use();
  const params = {
    categories: [...categories].sort().join(),
    sources: [...sourceIds].sort().join() || undefined,
  };

  const state = useModuleState<News>({
    slot: 'news',
    inputs: JSON.stringify(params),
    async load(signal, previous) {
      const response = await callBackend({ url: '/news', params, signal });
      const headlines = validItems(headlinesSchema.def.element, readReply(listSchema, response));
      const partial = isPartial(response);
      // The slow feed's last headlines hold their places until it answers.
      const kept = partial ? (previous?.payload.headlines ?? []) : [];
      return {
        headlines: freshHeadlines([...headlines, ...kept], Date.now()),
        awaitingRest: partial && !previous?.payload.awaitingRest,
        staleSince: allStaleSince(headlines),
      };
    },
    remote: {
      schema: payloadSchema,
      minInterval: 15 * MINUTE,
      staleSince: ({ staleSince }) => staleSince,
      awaitsRest: ({ awaitingRest }) => awaitingRest,
    },
  });

  if (!('payload' in state) || !state.payload.awaitingRest) return state;
  if (state.payload.headlines.length > 0) return state;
  // Only the slow feed can tell whether there is any news.
  return awaitingReply({ online, failed: state.retry !== undefined, retry: state.retry });
}
