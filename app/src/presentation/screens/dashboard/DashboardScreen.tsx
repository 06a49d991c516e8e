import type { Live } from '@noonwatt/core/contract';
import { SECOND } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { ControlsNotice, Loaded, Notice, Screen } from '../../components';
import {
  useControls,
  useLive,
  useRemote,
  useSite,
  useStaleSince,
} from '../../hooks';
import { liveStore } from '../../store';
import { Invitations } from '../members/Invitations';
import { SetupCard } from './SetupCard';
import { PriceCard } from '../tariffs/PriceCard';
import { LiveHero } from './LiveHero';
import { LiveTiles } from './LiveTiles';
import { Shortcuts } from './Shortcuts';

/** Just after pairing, the user is waiting to see that it worked. */
const FIRST_READING_POLL = { pollMs: 2 * SECOND };

function LiveView({ live }: { live: Live }): ReactNode {
  const { isUsable } = useControls();
  const isOld = useStaleSince(useLive()) !== undefined;
  const isStale = isOld || !isUsable || live.clockFault;
  return (
    <>
      {live.clockFault && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title="The gateway's clock is wrong"
          message="Its readings cannot be used until that is mended. Restart the gateway, or contact support."
        />
      )}
      <LiveHero live={live} isStale={isStale} />
      <LiveTiles live={live} isStale={isStale} />
      <PriceCard />
      <SetupCard />
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const { siteId } = useSite();
  const live = useLive();
  const awaitsFirstReading = live.data?.online && live.data.ts === null;
  useRemote(
    liveStore,
    awaitsFirstReading ? { siteId } : null,
    FIRST_READING_POLL,
  );

  return (
    <Screen title="Dashboard" updatedAt={live.updatedAt}>
      <Invitations />
      <ControlsNotice />
      <Loaded remote={live}>{data => <LiveView live={data} />}</Loaded>
      <Shortcuts />
    </Screen>
  );
}
