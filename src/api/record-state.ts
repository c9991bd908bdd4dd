/** The request state that a hook returns beside its one record. */
export type RecordState = {
  /** True while there is no record to show and a request is in flight. */
  isLoading: boolean;
  error: Error | null;
  refresh: () => Promise<unknown>;
};
