import {
  type Both,
  MEASURE_NAMES,
  overlaySteps,
  queryOf,
} from '@noonwatt/core/comparison';
import type { Comparison, OverlayStep } from '@noonwatt/core/contract';
import type { Period } from '@noonwatt/core/time';
import { type ReactNode, useMemo, useState } from 'react';
import {
  Card,
  type Choice,
  FilterPills,
  Loaded,
  Segmented,
} from '../../../components';
import { useRemote, useSite, useTheme } from '../../../hooks';
import { comparisonStore } from '../../../store/comparison.store';
import { DimmedWhile } from '../DimmedWhile';
import { measuresOf, type Subject, subjectOf } from '../subjects';
import { OverlayChart } from './OverlayChart';
import { SubjectTotals } from './SubjectTotals';

type OverlayView = OverlayStep | 'total';

const VIEW_LABELS: Record<OverlayView, string> = {
  quarter: 'By 15 min',
  hour: 'By hour',
  day: 'By day',
  month: 'By month',
  total: 'Running total',
};

interface ChartProps {
  comparison: Comparison;
  subject: Subject;
  onOpen: (periods: Both<Period>) => void;
}

/** A finer step is fetched apart, so that the rest of the screen stays put. */
function FinerChart({
  comparison,
  subject,
  step,
  onOpen,
}: ChartProps & { step: OverlayStep }): ReactNode {
  const { siteId } = useSite();
  const theme = useTheme();
  const finer = useRemote(comparisonStore, {
    siteId,
    query: queryOf(comparison, step),
  });
  const shown = finer.data ?? comparison;
  const shownSubject = useMemo(
    () => subjectOf(shown, subject.key, theme),
    [shown, subject.key, theme],
  );
  if (!finer.data && finer.error !== undefined)
    return <Loaded remote={finer} />;
  return (
    <DimmedWhile isLoading={!finer.data} gap="gutter">
      <OverlayChart
        comparison={shown}
        subject={shownSubject}
        isRunningTotal={false}
        onOpen={onOpen}
      />
    </DimmedWhile>
  );
}

function subjectChoices(comparison: Comparison, subject: Subject): Choice[] {
  const measures = measuresOf(comparison).map(measure => ({
    value: measure,
    label: MEASURE_NAMES[measure],
  }));
  return measures.some(({ value }) => value === subject.key)
    ? measures
    : [...measures, { value: subject.key, label: subject.name }];
}

export function OverlayCard({
  onSubjectChange,
  ...chart
}: ChartProps & { onSubjectChange: (key: string) => void }): ReactNode {
  const { comparison, subject } = chart;
  const [wanted, setWanted] = useState<OverlayView>();
  const views: OverlayView[] = [...overlaySteps(comparison.period), 'total'];
  const view = views.find(each => each === wanted) ?? comparison.overlay.step;
  return (
    <Card role="group" aria-label="Overlay">
      <SubjectTotals comparison={comparison} subject={subject} />
      {view === 'total' || view === comparison.overlay.step ? (
        <OverlayChart {...chart} isRunningTotal={view === 'total'} />
      ) : (
        <FinerChart {...chart} step={view} />
      )}
      <Segmented
        label="Overlay as"
        options={views.map(value => ({ value, label: VIEW_LABELS[value] }))}
        value={view}
        onChange={setWanted}
      />
      <FilterPills
        label="Overlay of"
        options={subjectChoices(comparison, subject)}
        value={subject.key}
        onChange={onSubjectChange}
      />
    </Card>
  );
}
