import {
  baseChoices,
  type BaseChoice,
  type Both,
  periodLike,
  type Side,
  SIDES,
  stepBoth,
  swapped,
  withUsualBase,
} from '@noonwatt/core/comparison';
import { capitalise, formatDate, formatPeriod } from '@noonwatt/core/format';
import {
  dayCountOf,
  type LocalDate,
  type Period,
  startOfYear,
} from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  FilterPills,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../../components';
import { CalendarSheet, useToday } from '../../../components/calendar';
import { MIN_TOUCH, SPACE } from '../../../constants/theme';
import type { RecordedDays } from '../../../hooks';
import { SideMark } from '../SideMark';
import { calendarLevelOf, PeriodSheet } from './PeriodSheet';

const SIDE_LABELS: Both<string> = { period: 'Period', base: 'Compared with' };

function nounOf({ unit }: Period): string {
  return unit === 'custom' ? 'period' : unit;
}

/** A day of this year goes without its year, to fit a narrow phone. */
function nameOf(period: Period, today: LocalDate): string {
  const isThisYear = startOfYear(period.from) === startOfYear(today);
  return period.unit === 'day' && isThisYear
    ? formatDate(period.from, 'weekdayDate')
    : formatPeriod(period);
}

function labelOf({ kind, base }: BaseChoice): string {
  if (kind === 'previous') return `${capitalise(nounOf(base))} before`;
  return kind === 'last_week' ? 'Last week' : 'Last year';
}

interface Props {
  periods: Both<Period>;
  recorded: RecordedDays;
  onChange: (periods: Both<Period>) => void;
}

/** Names both periods, and picks, swaps and steps them. */
export function PeriodsBar({ periods, recorded, onChange }: Props): ReactNode {
  const today = useToday();
  const [picking, setPicking] = useState<Side>();
  const { period, base } = periods;
  const { hasData, first = today } = recorded;
  const choices = baseChoices(period, hasData);
  const kind = choices.find(choice => choice.base.from === base.from)?.kind;
  const close = (): void => setPicking(undefined);

  function stepButton(count: -1 | 1): ReactNode {
    const stepped = stepBoth(periods, count, hasData);
    return (
      <IconButton
        icon={count < 0 ? 'chevron-left' : 'chevron-right'}
        label={`Both a ${nounOf(period)} ${count < 0 ? 'earlier' : 'later'}`}
        tone="primary"
        disabled={!stepped}
        onPress={() => stepped && onChange(stepped)}
      />
    );
  }

  function chooseBase(value: string): void {
    const choice = choices.find(each => each.kind === value);
    if (choice) onChange({ period, base: choice.base });
    else setPicking('base');
  }

  return (
    <Column gap="xs">
      <Card style={styles.bar}>
        {stepButton(-1)}
        <Column gap="none" grow>
          {[...SIDES].reverse().map(side => (
            <Touchable
              key={side}
              aria-label={`${SIDE_LABELS[side]}: ${formatPeriod(periods[side])}`}
              onPress={() => setPicking(side)}
              style={styles.side}
            >
              <SideMark side={side} />
              <Text
                variant="strong"
                tone={side === 'base' ? 'muted' : 'text'}
                style={styles.name}
              >
                {nameOf(periods[side], today)}
              </Text>
              <Icon name="menu-down" size="sm" />
            </Touchable>
          ))}
        </Column>
        <IconButton
          icon="swap-vertical"
          label="Swap the two"
          tone="muted"
          onPress={() => onChange(swapped(periods))}
        />
        {stepButton(1)}
      </Card>
      <FilterPills
        label="Compare with"
        options={[
          ...choices.map(choice => ({
            value: choice.kind,
            label: labelOf(choice),
          })),
          { value: 'other', label: 'Other' },
        ]}
        value={kind ?? 'other'}
        onChange={chooseBase}
      />
      <PeriodSheet
        isOpen={picking === 'period'}
        chosen={period}
        limits={{ first, last: today, hasData }}
        onPick={picked => onChange(withUsualBase(picked, hasData, kind))}
        onClose={close}
      />
      <CalendarSheet
        isOpen={picking === 'base'}
        title={
          period.unit === 'custom'
            ? `First of the other ${dayCountOf(period)} days`
            : `Compare with which ${period.unit}?`
        }
        unit={calendarLevelOf(period.unit)}
        chosen={base}
        first={first}
        last={today}
        hasData={hasData}
        onPick={date => onChange({ period, base: periodLike(period, date) })}
        onClose={close}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: MIN_TOUCH,
    paddingVertical: SPACE.xs,
  },
  name: { flexShrink: 1, marginLeft: SPACE.xs },
});
