import { places } from '@Services/Saved/places';
import type { BoardModule } from '@Types/boardModule';

import { CommuteCard } from './CommuteCard';
import { CommuteTile } from './CommuteTile';
import { fillSampleCommute } from './sample';

export const commute: BoardModule = {
  id: 'commute',
  title: 'Commute',
  icon: 'car',
  accent: 'commute',
  settings: { page: 'Places', title: 'Places' },
  Card: CommuteCard,
  Tile: CommuteTile,
  useSummary() {
    const labels = places.use().map(({ label }) => label);
    return labels.length === 2 ? labels.join(' to ') : 'Needs setup';
  },
  fillSample: fillSampleCommute,
};
