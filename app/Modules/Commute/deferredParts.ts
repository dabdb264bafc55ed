export { PlacesScreen } from './Places/PlacesScreen';
