import type { Live } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Hero } from '../../components';
import { useNow, useSite } from '../../hooks';
import { describeFlows, liveFlowsOf } from './live-flows';
import { FlowPicture } from './picture/FlowPicture';

export function LiveHero({
  live,
  isStale,
}: {
  live: Live;
  isStale: boolean;
}): ReactNode {
  const { site, format } = useSite();
  const now = useNow();
  const { title, detail } = describeFlows(liveFlowsOf(live), format);
  const hasOnlyMeter = !site.hasSolar && !site.hasBattery && !site.hasCharger;
  const words =
    live.ts === null
      ? {
          eyebrow: 'Paired',
          title: 'Waiting for the first reading',
          detail: 'Your gateway reports every few seconds.',
        }
      : {
          eyebrow: isStale ? `As of ${format.dayTime(live.ts, now)}` : 'Live',
          title,
          detail: hasOnlyMeter ? undefined : detail,
        };
  return (
    <Hero
      {...words}
      icon={isStale ? 'clock-outline' : 'access-point'}
      isStale={isStale}
    >
      <FlowPicture live={live} isStale={isStale} />
    </Hero>
  );
}
