import { MINUTES_SHOWN_DAYS } from '@noonwatt/core/contract';
import type { Instant, Period } from '@noonwatt/core/time';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Empty, Loaded, Screen } from '../../components';
import { useAppNavigation } from '../../hooks';
import {
  DAY_BY_HOUR,
  type HistoryView,
  isKept,
  type Lens,
  moveTo,
  type RecordExtent,
  viewInside,
  windowOf,
  withinRecord,
  withResolution,
} from './history-view';
import { titleOf } from './history-words';
import { PeriodControls } from './PeriodControls';
import { PeriodDetails } from './details/PeriodDetails';
import { ReadingsCard } from './ReadingsCard';
import { useReadings } from './useReadings';

interface Props {
  opensOn: { view: HistoryView; lens: Lens };
  extent: RecordExtent;
  hasData: (period: Period) => boolean;
}

export function RecordExplorer({ opensOn, extent, hasData }: Props): ReactNode {
  const navigation = useAppNavigation();
  const [chosen, setView] = useState(opensOn.view);
  const [lens, setLens] = useState(opensOn.lens);
  const view = withinRecord(chosen, extent);
  const readings = useReadings(view, lens, extent);
  const shown = windowOf(view, extent);
  const title = titleOf(view, extent);
  const hasFailed = !readings.data && readings.error !== undefined;

  // A closer view is a screen of its own, so that back returns to this one.
  const open = (closer: HistoryView | undefined): void =>
    closer && navigation.push('History', { view: closer, lens });
  const openBar = (start: Instant): void =>
    open(viewInside(view, start, extent));
  const openDay = (start: Instant): void =>
    open(moveTo(DAY_BY_HOUR, start, extent));
  const lastBar = Math.min(shown.interval.end - 1, extent.now);

  // The graph answers a step at once, and the figures under it follow.
  const details = useDeferredValue(
    (readings.data || hasFailed) && (
      <Loaded remote={readings}>
        {data => (
          <PeriodDetails
            readings={data}
            shown={shown}
            title={title}
            lens={lens}
            onOpenDay={openDay}
          />
        )}
      </Loaded>
    ),
  );

  return (
    <Screen title="History" updatedAt={readings.updatedAt}>
      <PeriodControls
        view={view}
        extent={extent}
        hasData={hasData}
        onChange={setView}
      />
      {!isKept(view, extent) && (
        <Empty
          icon="timer-sand-complete"
          title={`Minutes are kept for ${MINUTES_SHOWN_DAYS} days`}
          message="Every hour of this day is still here."
          action={{
            label: 'Show it by hour',
            onPress: () => setView(withResolution(view, 'hour')),
          }}
        />
      )}
      {isKept(view, extent) && !hasFailed && (
        <ReadingsCard
          readings={readings}
          title={title}
          isRunning={shown.isRunning}
          lens={lens}
          onLens={setLens}
          onOpen={viewInside(view, lastBar, extent) && openBar}
        />
      )}
      {details}
    </Screen>
  );
}
