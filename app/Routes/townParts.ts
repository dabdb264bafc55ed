// All that needs the table of towns.
export { MapPreview } from '@Components/MapPreview/MapPreview';
export { describePoint, townNear } from '@Services/towns';
