import type { ScheduleDraft, SchedulePreview } from '@noonwatt/core/contract';
import { useState } from 'react';
import { type Remote, useRemote, useSite } from '../../../hooks';
import { previewStore } from '../../../store/charger.store';

/** Keeps the last preview up while the next loads, so the form does not jump. */
export function usePreview(
  draft: ScheduleDraft | undefined,
): Remote<SchedulePreview> {
  const { siteId } = useSite();
  const remote = useRemote(
    previewStore,
    draft ? { siteId, body: draft } : null,
  );
  const [last, setLast] = useState(remote.data);
  if (remote.data && remote.data !== last) setLast(remote.data);
  return draft && !remote.error
    ? { ...remote, data: remote.data ?? last }
    : remote;
}
