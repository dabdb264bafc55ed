export { AssetsScreen } from './Assets/AssetsScreen';
export { SwipedPages } from './Card/SwipedPages';
export { AssetSheet } from './Sheet/AssetSheet';
