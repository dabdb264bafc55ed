export { AssetsScreen } from './Assets/AssetsScreen';
export { AssetSheet } from './AssetSheet';
export { SwipedPages } from './SwipedPages';
