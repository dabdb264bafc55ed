import { create } from 'zustand';

import { readEntry, writeEntry } from '@Services/Storage/disk';

import { backendAddress } from './address';

export type DataSource = 'live' | 'sample';

/** Whether the backend runs on real providers or on the demo's. Each has caches of its own. */
export const useDataSource = create<DataSource>(() =>
  readEntry('demoAddress') === (backendAddress() ?? '') ? 'sample' : 'live',
);

export const getDataSource = useDataSource.getState;

/** Called with each cache write, so that the next launch on this backend opens the same caches. */
export const rememberDataSource = () =>
  writeEntry('demoAddress', getDataSource() === 'sample' ? backendAddress() : undefined);
