export { PlacesScreen } from './Places/PlacesScreen';
export { TripSheet } from './TripSheet';
