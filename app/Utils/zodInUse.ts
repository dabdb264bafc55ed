// What `zod/mini` means in the app (see tsconfig.json). Add a name here when you need it.
// Metro would bundle all of zod, half a megabyte, so `metroTransformer.js` keeps only these.
export type { infer, input, output, ZodMiniType } from 'zod/v4/mini';
export {
  array,
  boolean,
  catch,
  enum,
  extend,
  gte,
  iso,
  literal,
  lte,
  maxLength,
  minLength,
  nullable,
  nullish,
  number,
  object,
  optional,
  pipe,
  record,
  regex,
  string,
  transform,
  union,
  unknown,
} from 'zod/v4/mini';
