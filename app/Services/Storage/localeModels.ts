import * as z from 'zod/mini';

import { resumeModels } from '@Utils/locale';

import { readEntry, writeEntry } from './disk';

const KEY = 'localeModels';
const schema = z.catch(z.record(z.string(), z.string()), {});

/** Models are learnt during a render, so they are written after the paint. */
const saveLater = (data: unknown) =>
  requestAnimationFrame(() => setTimeout(() => writeEntry(KEY, { version: 1, data })));

/** A browser's first use of `Intl` takes a tenth of the time to the first frame. */
export const rememberLocale = () => resumeModels(schema.parse(readEntry(KEY)?.data), saveLater);
