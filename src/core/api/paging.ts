import uniqBy from 'lodash-es/uniqBy';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `infiniteQueryOptions` for any list endpoint of the API. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

/** A row whose sort key changes between two requests can be on two pages. */
export function flattenPages<Item extends {id: string}>(pages: Page<Item>[]): Item[] {
  return uniqBy(
    pages.flatMap(page => page.items),
    item => item.id,
  );
}
