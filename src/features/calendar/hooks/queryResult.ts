/** The part of a query's result that `QueryView` reads. */
export interface QueryResult<Data> {
  currentData: Data | undefined;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}
