import { deferred } from '@Components/deferred';
import { places } from '@Services/Saved/places';
import type { BoardModule } from '@Types/boardModule';

import { CommuteCard } from './CommuteCard';
import { CommuteTile } from './CommuteTile';
import { fillDemoCommute } from './demo';
import { tripSource } from './tripSource';

declare module '@Types/navigation' {
  interface RouteParams {
    Places: undefined;
  }
}

export const commute: BoardModule = {
  id: 'commute',
  title: 'Commute',
  icon: 'car',
  accent: 'commute',
  sources: [tripSource],
  settings: {
    route: 'Places',
    title: 'Places',
    icon: 'location-outline',
    Page: deferred('PlacesScreen'),
    useValue: () =>
      places
        .use()
        .map(({ label }) => label)
        .join(', ') || 'Not set',
  },
  Card: CommuteCard,
  height: (open) => (open ? 220 : 88),
  Tile: CommuteTile,
  useSummary() {
    const labels = places.use().map(({ label }) => label);
    return labels.length === 2 ? labels.join(' to ') : 'Needs setup';
  },
  fillDemo: fillDemoCommute,
};
