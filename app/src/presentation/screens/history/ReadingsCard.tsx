import type { Readings } from '@noonwatt/core/contract';
import { type Instant, toIso } from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  type Choice,
  Column,
  Segmented,
  Text,
} from '../../components';
import { Chart } from '../../components/chart';
import { type Remote, useAppNavigation, useSite } from '../../hooks';
import type { Lens } from './history-view';
import { type Answer, answerFor } from './history-words';
import { intervalAt } from '../../components/chart/readings-frame';
import { useReadingsChart } from './useReadingsChart';

interface Props {
  readings: Remote<Readings>;
  /** Names the period. */
  title: string;
  isRunning: boolean;
  lens: Lens;
  onLens: (lens: Lens) => void;
  onOpen?: (start: Instant) => void;
}

const LENSES: Choice<Lens>[] = [
  { value: 'flows', label: 'Energy flows' },
  { value: 'devices', label: 'By device' },
];

const PLOT_HEIGHT = 220;
const WAITING: Answer = { headline: 'Loading…', detail: '' };

/** The answer and the graph. It keeps its place while a period loads. */
export function ReadingsCard({
  readings,
  title,
  isRunning,
  lens,
  onLens,
  onOpen,
}: Props): ReactNode {
  const { format, isOwner } = useSite();
  const navigation = useAppNavigation();
  const [selected, setSelected] = useState<number | null>(null);
  const chart = useReadingsChart(readings, lens);
  const { data } = readings;
  const { headline, detail } = data
    ? answerFor(data, lens, isRunning, format)
    : WAITING;

  const canCorrect = isOwner && data?.resolution !== 'minute';

  function correct(shown: Readings, index: number): void {
    const { start, end } = intervalAt(shown, index);
    navigation.navigate('CorrectionForm', {
      start: toIso(start),
      end: toIso(end),
    });
  }

  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="title" tone={data ? 'text' : 'muted'}>
          {headline}
        </Text>
        <Text variant="detail" tone="muted">
          {detail || title}
        </Text>
      </Column>
      <Chart
        data={chart}
        height={PLOT_HEIGHT}
        summary={`Graph of ${title}. ${headline}. ${detail}`}
        onOpen={
          onOpen && data && (index => onOpen(intervalAt(data, index).start))
        }
        onSelect={setSelected}
      />
      {canCorrect &&
        data &&
        selected !== null &&
        chart.coverage?.[selected] !== null && (
          <Button
            label={`Correct ${chart.titleAt(selected)}`}
            icon="pencil-outline"
            variant="plain"
            onPress={() => correct(data, selected)}
          />
        )}
      <Segmented label="View" options={LENSES} value={lens} onChange={onLens} />
    </Card>
  );
}
