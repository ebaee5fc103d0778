import {useState} from 'react';

const INITIAL_LIMIT = 50;

/**
 * The row limit of a list whose order changes while it is shown, so that it is
 * read in one query and not in pages. A new `resetKey` restores the first limit.
 */
export function useGrowingLimit(resetKey = ''): {
  limit: number;
  increaseLimit(): void;
} {
  const [state, setState] = useState({resetKey, limit: INITIAL_LIMIT});
  const limit = state.resetKey === resetKey ? state.limit : INITIAL_LIMIT;
  return {limit, increaseLimit: () => setState({resetKey, limit: 2 * limit})};
}
