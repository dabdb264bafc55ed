import { DAY } from '@Constants/durations';
import { commuteSamples } from '@Services/Saved/commuteSamples';
import { getPlace, type Place, savePlace } from '@Services/Saved/places';

import { sampleOf } from './rules';

const SAMPLE_PLACES: Place[] = [
  {
    kind: 'home',
    label: 'Home',
    addressText: 'Sample home, Richmond',
    latitude: 51.4613,
    longitude: -0.3037,
  },
  {
    kind: 'destination',
    label: 'Work',
    addressText: 'Sample office, London',
    latitude: 51.5155,
    longitude: -0.0922,
  },
];
const USUAL_SECONDS = 30 * 60;

export function fillSampleCommute() {
  SAMPLE_PLACES.filter(({ kind }) => !getPlace(kind)).forEach(savePlace);
  const pastWeeks = [1, 2, 3].map((weeks) => Date.now() - weeks * 7 * DAY);
  commuteSamples().set(
    (['toWork', 'toHome'] as const).flatMap((direction) =>
      pastWeeks.map((then) => sampleOf(direction, USUAL_SECONDS, true, then)),
    ),
  );
}
