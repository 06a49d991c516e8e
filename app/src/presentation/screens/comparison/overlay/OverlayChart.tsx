import { type Both, periodsAt, shortNames } from '@noonwatt/core/comparison';
import type { Comparison } from '@noonwatt/core/contract';
import { QUARTER_SECONDS } from '@noonwatt/core/energy';
import { HOUR, type Period, SECOND } from '@noonwatt/core/time';
import { type ReactNode, useMemo } from 'react';
import { Text } from '../../../components';
import { Chart, type ChartData, useChartAxes } from '../../../components/chart';
import { useSite, useTheme } from '../../../hooks';
import type { Subject } from '../subjects';
import { overlayFrame } from './overlay-frame';
import { marksAsRunningTotal, marksByPosition } from './overlay-series';

interface Props {
  comparison: Comparison;
  subject: Subject;
  isRunningTotal: boolean;
  onOpen: (periods: Both<Period>) => void;
}

function footnoteOf({ overlay: { step }, basis }: Comparison): string | null {
  if (!basis) return null;
  if (step === 'month' || step === 'day') {
    return `Tap a ${step} to compare it, or drag for values.`;
  }
  const stepSeconds = step === 'hour' ? HOUR / SECOND : QUARTER_SECONDS;
  return basis.longestStepSeconds > stepSeconds
    ? 'Some of this comes from longer intervals, spread evenly.'
    : null;
}

export function OverlayChart({
  comparison,
  subject,
  isRunningTotal,
  onOpen,
}: Props): ReactNode {
  const { format } = useSite();
  const { outline } = useTheme().colors;
  const axes = useChartAxes();
  const names = useMemo(() => shortNames(comparison), [comparison]);
  const data = useMemo((): ChartData => {
    const look = { names, colors: { period: subject.color, base: outline } };
    const marksOf = isRunningTotal ? marksAsRunningTotal : marksByPosition;
    return {
      ...overlayFrame(comparison),
      ...marksOf(subject, look, format),
      axis: subject.isMoney ? axes.money : axes.energy,
    };
  }, [comparison, subject, isRunningTotal, names, outline, axes, format]);
  const { step } = comparison.overlay;
  const footnote = footnoteOf(comparison);

  function open(index: number): void {
    const periods = periodsAt(comparison.overlay, index);
    if (periods) onOpen(periods);
  }

  return (
    <>
      <Chart
        data={data}
        summary={`${subject.name}, ${names.period} over ${names.base}, ${isRunningTotal ? 'as running totals' : `by ${step}`}`}
        onOpen={step === 'month' || step === 'day' ? open : undefined}
      />
      {footnote ? (
        <Text variant="detail" tone="muted" align="center">
          {footnote}
        </Text>
      ) : null}
    </>
  );
}
