import * as z from 'zod/mini';

import { resumeModels } from '@Utils/locale';

import { readEntry, writeEntry } from './disk';

const KEY = 'localeModels';
const schema = z.catch(z.record(z.string(), z.string()), {});

/**
 * A browser's first use of `Intl` takes a tenth of the time to the first frame. This goes straight
 * to the disk, because models are learnt during a render, which a stored value would restart.
 */
export const rememberLocale = () =>
  resumeModels(schema.parse(readEntry(KEY)?.data), (data) => writeEntry(KEY, { version: 1, data }));
