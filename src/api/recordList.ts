import type { z } from 'zod';
import type { ApiRequest } from './apiClient';

interface ListArgs {
  queryArg: string;
  pageParam: string | null;
}

/** The endpoint of a searchable list. Its argument is the search text, and its page parameter the cursor. */
export function createRecordListEndpoint<Page extends { cursor?: string | null }>(
  url: string,
  responseSchema: z.ZodType<Page>,
) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage: Page) => lastPage.cursor,
      refetchCachedPages: false,
    },
    query: ({ queryArg, pageParam }: ListArgs): ApiRequest => ({
      url,
      params: { query: queryArg || undefined, cursor: pageParam ?? undefined },
      responseSchema,
    }),
    // A poll must not move a list that the cashier has scrolled past its first page.
    providesTags: (data?: { pages: Page[] }) =>
      data && data.pages.length > 1 ? [] : (['Sales'] as const),
    keepUnusedDataFor: 0,
  };
}
