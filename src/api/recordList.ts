import type { z } from 'zod';
import type { ApiRequest } from './apiClient';

interface ListArgs {
  queryArg: string;
  pageParam: string | null;
}

interface RecordListEndpoint<Page> {
  infiniteQueryOptions: {
    initialPageParam: null;
    getNextPageParam(lastPage: Page): string | null | undefined;
    refetchCachedPages: boolean;
  };
  query(args: ListArgs): ApiRequest;
  providesTags(data?: { pages: Page[] }): 'Sales'[];
  keepUnusedDataFor: number;
}

/** The endpoint of a searchable list. Its argument is the search text, and its page parameter the cursor. */
export function createRecordListEndpoint<Page extends { cursor?: string | null }>(
  url: string,
  responseSchema: z.ZodType<Page>,
): RecordListEndpoint<Page> {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.cursor,
      refetchCachedPages: false,
    },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { query: queryArg || undefined, cursor: pageParam ?? undefined },
      responseSchema,
    }),
    // A poll must not move a list that the cashier has scrolled past its first page.
    providesTags: data => (data && data.pages.length > 1 ? [] : ['Sales']),
    keepUnusedDataFor: 0,
  };
}
