import type { ReactNode } from 'react';
import { useControls } from '../../hooks/useControls';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSite';
import { Notice } from './Notice';

/** Shows while the gateway is silent. `Screen` tells of a phone that is offline. */
export function ControlsNotice(): ReactNode {
  const { format } = useSite();
  const { reason } = useControls();
  const lastSeenAt = useLive().data?.lastSeenAt;
  const now = useNow();
  if (reason !== 'Installation offline') return null;

  const since = lastSeenAt ? `Last heard ${format.ago(lastSeenAt, now)}. ` : '';
  return (
    <Notice
      tone="warning"
      icon="lan-disconnect"
      title={reason}
      message={`${since}Check the gateway's power and network. Controls return when it does.`}
    />
  );
}
