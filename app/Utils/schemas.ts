import * as z from 'zod/mini';

/** A list in which an unreadable item costs only itself. `tidy` then sees the readable ones. */
export function lenientList<Item, Result = Item[]>(
  item: z.ZodMiniType<Item>,
  tidy?: (items: Item[]) => Result,
) {
  return z.pipe(
    z.array(z.unknown()),
    z.transform((all) => {
      const items = all.map((one) => item.safeParse(one).data).filter((one) => one !== undefined);
      return (tidy ? tidy(items) : items) as Result;
    }),
  );
}

export const storedPosition = z.catch(z.optional(z.number()), undefined);
