import {
  localDateAt,
  type Period,
  periodAround,
  startOfDay,
} from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import {
  Button,
  type Choice,
  Column,
  FilterPills,
  IconButton,
  Row,
  Segmented,
  Stepper,
} from '../../components';
import { CalendarSheet } from '../../components/calendar';
import { useAppNavigation } from '../../hooks';
import {
  earliestDay,
  type HistoryView,
  moveTo,
  neighbourOf,
  type RecordExtent,
  SPANS,
  type ViewResolution,
  type ViewSpan,
  windowOf,
  withResolution,
} from './history-view';
import { titleOf } from './history-words';

interface Props {
  view: HistoryView;
  extent: RecordExtent;
  hasData: (period: Period) => boolean;
  onChange: (view: HistoryView) => void;
}

const RESOLUTIONS: Choice<ViewResolution>[] = [
  { value: 'minute', label: 'Minute' },
  { value: 'hour', label: 'Hour' },
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
];

function spanChoice(span: ViewSpan): Choice<ViewSpan> {
  return { value: span, label: span === 'all' ? 'All time' : `1 ${span}` };
}

export function PeriodControls({
  view,
  extent,
  hasData,
  onChange,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const [isCalendarOpen, setCalendarOpen] = useState(false);
  const { span, resolution } = view;
  const { period, isRunning } = windowOf(view, extent);
  const today = localDateAt(extent.now, extent.zone);
  const compared = span === 'all' ? periodAround('year', today) : period;

  return (
    <Column>
      <Segmented
        label="Resolution"
        options={RESOLUTIONS}
        value={resolution}
        onChange={next => onChange(withResolution(view, next))}
      />
      <Row gap="xs">
        <Column grow>
          <Stepper
            noun={span === 'all' ? 'period' : span}
            text={titleOf(view, extent)}
            canGoBack={neighbourOf(view, -1, extent) !== undefined}
            canGoForward={neighbourOf(view, 1, extent) !== undefined}
            onStep={step => onChange(neighbourOf(view, step, extent) ?? view)}
            onPressText={
              span === 'all' ? undefined : () => setCalendarOpen(true)
            }
          />
        </Column>
        <IconButton
          icon="calendar-today"
          label="Go to today"
          tone="primary"
          disabled={isRunning}
          onPress={() => onChange({ resolution, span })}
        />
      </Row>
      <Row wrap justify="space-between">
        <FilterPills
          label="Length of the period"
          options={SPANS[resolution].map(spanChoice)}
          value={span}
          onChange={next => onChange({ ...view, span: next })}
        />
        <Button
          label="Compare"
          icon="compare-horizontal"
          variant="plain"
          onPress={() => navigation.navigate('Compare', { period: compared })}
        />
      </Row>
      <CalendarSheet
        isOpen={isCalendarOpen}
        title="Go to"
        unit={span === 'month' || span === 'year' ? span : 'day'}
        chosen={period}
        first={earliestDay(resolution, extent)}
        last={today}
        hasData={hasData}
        onPick={date =>
          onChange(moveTo(view, startOfDay(date, extent.zone), extent))
        }
        onClose={() => setCalendarOpen(false)}
      />
    </Column>
  );
}
