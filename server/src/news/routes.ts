import {
  FAILED_HEADER,
  headlinesSchema,
  newsSourcesSchema,
  PARTIAL_HEADER,
} from '@morning-board/contract';
import { newsQuery } from '@morning-board/contract/requests';

import { freshnessOf } from '../cache/reading';
import { problems, type Api, type Shared } from '../http/api';
import type { Providers } from '../providers';
import { Problem } from '../util/problem';
import { selectSources } from './sources';

/** How long the other feeds get once the first has answered. */
const GRACE_MS = 500;

export function newsRoutes(api: Api, catalogue: Providers['news'], { cache, bodies }: Shared) {
  const schema = {
    summary: "Each source's newest ten headlines, newest first",
    querystring: newsQuery,
    response: { 200: headlinesSchema, ...problems },
  };
  api.get('/news', { schema }, async ({ query }, reply) => {
    const feeds = selectSources(catalogue, query).map(({ feed }) => feed);
    const readings = await cache.readAll(feeds, GRACE_MS);
    if (readings.length && !readings.some(({ good }) => good)) {
      const timedOut = readings.every(({ failure, late }) => late ?? failure?.status === 504);
      throw new Problem(timedOut ? 504 : 502, 'None of the news sources could be read.');
    }
    if (readings.some(({ late }) => late)) reply.header(PARTIAL_HEADER, '1');
    if (readings.some(({ good, failure }) => failure && !good)) reply.header(FAILED_HEADER, '1');

    bodies.send(reply, `news:${query.categories}:${query.sources}`, readings, () =>
      readings
        .flatMap((reading) => {
          const headlines = reading.good?.value.headlines ?? [];
          const freshness = freshnessOf(reading);
          return freshness.stale ? headlines.map((item) => ({ ...item, ...freshness })) : headlines;
        })
        .sort(
          (a, b) => Number(a.publishedAt < b.publishedAt) - Number(a.publishedAt > b.publishedAt),
        ),
    );
  });

  api.get(
    '/news/sources',
    {
      schema: { summary: 'The news catalogue', response: { 200: newsSourcesSchema, ...problems } },
    },
    (_request, reply) => {
      bodies.send(reply, 'sources', [], () =>
        catalogue.map(({ id, name, category }) => ({ id, name, category })),
      );
    },
  );
}
