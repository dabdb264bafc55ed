// What the API sends. `zod/mini` keeps these schemas cheap to build at the app's start-up.
export { type Credit, latitudeSchema, longitudeSchema } from './fields';
export * from './markets';
export * from './news';
export * from './places';
export * from './route';
export * from './service';
export * from './weather';
