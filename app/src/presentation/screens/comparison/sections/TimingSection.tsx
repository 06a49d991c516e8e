import {
  type Both,
  differenceOf,
  forBoth,
  SIDES,
  timingSentence,
} from '@noonwatt/core/comparison';
import type { Basis, Comparison, Timing } from '@noonwatt/core/contract';
import { type Period, periodAround } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { Card, FigureRow, RowGroup, Section, Text } from '../../../components';
import { useSite } from '../../../hooks';
import { describeShift, toneOfChange } from '../change-words';
import { datesInWords } from '../overlay/overlay-frame';
import { BETTER } from '../subjects';
import { AverageDayChart } from './AverageDayChart';
import { ChangeRow } from './ChangeRow';

interface PowerRowProps {
  label: string;
  powerW: Both<number | null>;
  when?: string;
}

function PowerRow({ label, powerW, when }: PowerRowProps): ReactNode {
  const { format } = useSite();
  const difference = differenceOf(powerW);
  if (difference === null) return null;
  const change = format.signed(difference, format.power);
  return (
    <FigureRow
      label={label}
      detail={describeShift(powerW, format.power) + (when ? `\n${when}` : '')}
      value={change}
      tone={toneOfChange(change, 'less')}
    />
  );
}

interface Props {
  comparison: Comparison;
  basis: Basis;
  onOpen: (periods: Both<Period>) => void;
}

function DaysThatDiffer({
  days,
  basis,
  onOpen,
}: Pick<Timing, 'days'> & Omit<Props, 'comparison'>): ReactNode {
  const { format } = useSite();
  const range = days.map(day => day.wh);
  return (
    <RowGroup label="Days that differ most">
      {days.map(({ dates, period, base, wh }) => (
        <ChangeRow
          key={dates.period}
          title={datesInWords(dates, '\n')}
          detail={describeShift({ period, base }, format.energy)}
          change={format.signed(wh, format.energy)}
          better={BETTER[basis.flow]}
          span={{ from: 0, to: wh, range }}
          onPress={() =>
            onOpen(forBoth(side => periodAround('day', dates[side])))
          }
        />
      ))}
    </RowGroup>
  );
}

export function TimingSection({ comparison, basis, onOpen }: Props): ReactNode {
  const { format } = useSite();
  const { alwaysOnW, peak, days } = comparison.timing;
  const sentence = timingSentence(comparison, format);
  const peakTimes = SIDES.flatMap(side => peak[side] ?? []).map(
    ({ ts }) => `${format.date(ts, 'dayMonth')} ${format.time(ts)}`,
  );
  return (
    <Section title="When">
      <Card>
        <Text tone={sentence ? 'text' : 'muted'}>
          {sentence ??
            'Some of this is known only by the day, so nothing can be said of its hours.'}
        </Text>
        {sentence !== null && comparison.period.unit !== 'day' && (
          <>
            <Text variant="label" tone="muted">
              The average day
            </Text>
            <AverageDayChart comparison={comparison} flow={basis.flow} />
          </>
        )}
        <PowerRow label="Always-on load" powerW={alwaysOnW} />
        <PowerRow
          label="Highest quarter-hour of import"
          powerW={forBoth(side => peak[side]?.powerW ?? null)}
          when={peakTimes.join(' → ')}
        />
      </Card>
      {days.length > 0 && (
        <DaysThatDiffer days={days} basis={basis} onOpen={onOpen} />
      )}
    </Section>
  );
}
