import { MINUTES_SHOWN_DAYS } from '@noonwatt/core/contract';
import { type Instant, type Period } from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import { Empty, Loaded, Screen } from '../../components';
import { useAppNavigation } from '../../hooks';
import { CoverageNotice } from './CoverageNotice';
import { FlowFigures } from './FlowFigures';
import {
  DAY_BY_HOUR,
  type HistoryView,
  isKept,
  type Lens,
  moveTo,
  type RecordExtent,
  viewInside,
  windowOf,
  withResolution,
} from './history-view';
import { titleOf } from './history-words';
import { LoadFigures } from './LoadFigures';
import { PeriodControls } from './PeriodControls';
import { ReadingsCard } from './ReadingsCard';
import { RecordActions } from './RecordActions';
import { useReadings } from './useReadings';
import { YearMap } from './YearMap';

interface Props {
  opensOn: { view: HistoryView; lens: Lens };
  extent: RecordExtent;
  hasData: (period: Period) => boolean;
}

export function RecordExplorer({ opensOn, extent, hasData }: Props): ReactNode {
  const navigation = useAppNavigation();
  const [view, setView] = useState(opensOn.view);
  const [lens, setLens] = useState(opensOn.lens);
  const readings = useReadings(view, lens, extent);
  const shown = windowOf(view, extent);
  const title = titleOf(view, extent);

  // A closer view is a screen of its own, so that back returns to this one.
  const open = (closer: HistoryView | undefined): void =>
    closer && navigation.push('History', { view: closer, lens });
  const openBar = (start: Instant): void =>
    open(viewInside(view, start, extent));
  const canOpenBars =
    viewInside(view, Math.min(shown.interval.end - 1, extent.now), extent) !==
    undefined;

  return (
    <Screen title="History" updatedAt={readings.updatedAt}>
      <PeriodControls
        view={view}
        extent={extent}
        hasData={hasData}
        onChange={setView}
      />
      {view.resolution === 'minute' && !isKept(view, extent) ? (
        <Empty
          icon="timer-sand-complete"
          title={`Minutes are kept for ${MINUTES_SHOWN_DAYS} days`}
          message="Every hour of this day is still here."
          action={{
            label: 'Show it by hour',
            onPress: () => setView(withResolution(view, 'hour', extent)),
          }}
        />
      ) : (
        <>
          {(readings.data || !readings.error) && (
            <ReadingsCard
              readings={readings}
              title={title}
              isRunning={shown.isRunning}
              lens={lens}
              onLens={setLens}
              onOpen={canOpenBars ? openBar : undefined}
            />
          )}
          {readings.data || readings.error ? (
            <Loaded remote={readings}>
              {data => (
                <>
                  <CoverageNotice readings={data} />
                  {lens === 'flows' ? (
                    <FlowFigures readings={data} />
                  ) : (
                    <LoadFigures readings={data} />
                  )}
                  {view.span === 'year' && (
                    <YearMap
                      key={title}
                      year={shown.period}
                      onOpenDay={start =>
                        open(moveTo(DAY_BY_HOUR, start, extent))
                      }
                    />
                  )}
                  <RecordActions range={shown.range} title={title} />
                </>
              )}
            </Loaded>
          ) : null}
        </>
      )}
    </Screen>
  );
}
