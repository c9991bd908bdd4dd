declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persistence?: 'evictable' | 'pinned' };
  }
}

// A persisted query is read from disk only at start-up, so it must also stay in memory.

/** Spread into a query's options to keep it on the phone until newer data needs the space. */
export const PERSISTED = { gcTime: Infinity, meta: { persistence: 'evictable' } } as const;

/** Like `PERSISTED`, but never evicted. Only for a fixed number of queries of bounded size. */
export const PINNED = { gcTime: Infinity, meta: { persistence: 'pinned' } } as const;
