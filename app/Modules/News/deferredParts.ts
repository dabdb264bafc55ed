export { NewsSourcesScreen } from './Sources/NewsSourcesScreen';
