import { useState } from 'react';
import type { Remote } from './useRemote';

/** Keeps the last request's data up while the next loads, so that nothing jumps. */
export function useLastData<Data>(remote: Remote<Data>): Remote<Data> {
  const [last, setLast] = useState(remote.data);
  if (remote.data !== undefined && remote.data !== last) setLast(remote.data);
  return remote.error === undefined
    ? { ...remote, data: remote.data ?? last }
    : remote;
}
