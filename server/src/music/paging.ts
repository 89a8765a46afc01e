import {z} from 'zod';

const MAX_PAGE_COUNT = 30;

export interface Page<Item> {
  data: Item[];
  next?: string;
}

/** Drops the items that fail `itemSchema`, such as music videos and resources without attributes. */
export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({
    data: z
      .array(z.unknown())
      .transform(items =>
        items.flatMap(item => itemSchema.safeParse(item).data ?? []),
      ),
    // An absolute URL would take the tokens to another host.
    next: z.string().startsWith('/v1/').optional(),
  });
}

/** Follows each `next` path from `firstPage`. That path omits `limit`, so `pageSize` is sent again. */
export async function collectPages<Item>(
  firstPage: Page<Item> | null,
  pageSize: number,
  fetchPage: (path: string) => Promise<Page<Item> | null>,
): Promise<Item[]> {
  const pages = [firstPage];
  let nextPath = firstPage?.next;
  while (nextPath !== undefined && pages.length < MAX_PAGE_COUNT) {
    const page = await fetchPage(`${nextPath}&limit=${pageSize}`);
    pages.push(page);
    nextPath = page?.next;
  }
  return pages.flatMap(page => page?.data ?? []);
}
