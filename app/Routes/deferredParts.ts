// Every component that the first frame does not need. `deferred` reaches them by name.
export { NoticeBar } from '@Components/NoticeBar';
export { NoticeHost } from '@Components/NoticeHost';
export { SheetHost } from '@Components/SheetHost';
export * from '@Modules/Commute/deferredParts';
export * from '@Modules/Markets/deferredParts';
export * from '@Modules/News/deferredParts';
export { CardMenu } from '@Screens/Board/Components/CardMenu';
export { DraggableCards } from '@Screens/Board/Components/DraggableCards';

export { AppStack } from './AppStack';
