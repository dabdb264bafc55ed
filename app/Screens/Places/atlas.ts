// The map and the towns share their data, so a browser fetches them as one file.
export { default as MapPreview } from '@Components/MapPreview/MapPreview';
export { describePoint } from '@Services/towns';
