import { useEffect, useState } from 'react';

import { useAppState } from './useAppController';

interface StoredQuery<Result> {
  /** Null until the first result arrives. A later query keeps the previous result meanwhile. */
  result: Result | null;
  hasFailed: boolean;
}

/** Runs `query`, which must be memoised, on mount and after every refresh. */
export function useStoredQuery<Result>(query: () => Promise<Result>): StoredQuery<Result> {
  const mornings = useAppState((state) => state.mornings);
  const [state, setState] = useState<StoredQuery<Result>>({ result: null, hasFailed: false });

  useEffect(() => {
    query().then(
      (result) => setState({ result, hasFailed: false }),
      () => setState(({ result }) => ({ result, hasFailed: true })),
    );
  }, [query, mornings]);

  return state;
}
