import type { Readings } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { CoverageNotice } from './CoverageNotice';
import { FlowFigures } from './FlowFigures';
import type { Lens, ViewWindow } from '../history-view';
import { LoadFigures } from './LoadFigures';
import { RecordActions } from './RecordActions';
import { YearMap } from '../year-map/YearMap';

interface Props {
  readings: Readings;
  shown: ViewWindow;
  /** Names the period. */
  title: string;
  lens: Lens;
  onOpenDay: (start: Instant) => void;
}

/** Everything under the graph. */
export function PeriodDetails({
  readings,
  shown: { period, range },
  title,
  lens,
  onOpenDay,
}: Props): ReactNode {
  return (
    <>
      <CoverageNotice readings={readings} />
      {lens === 'flows' ? (
        <FlowFigures readings={readings} />
      ) : (
        <LoadFigures readings={readings} />
      )}
      {period.unit === 'year' && (
        <YearMap year={period} onOpenDay={onOpenDay} />
      )}
      <RecordActions range={range} title={title} />
    </>
  );
}
