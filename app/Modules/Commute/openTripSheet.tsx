import { deferred } from '@Components/deferred';
import { openSheet } from '@Services/sheets';

const TripSheet = deferred('TripSheet');

export const openTripSheet = () => openSheet('Your trip', <TripSheet />);
