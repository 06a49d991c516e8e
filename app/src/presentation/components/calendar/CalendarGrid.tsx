import {
  formatDate,
  formatPeriod,
  WEEK,
  weekdayName,
} from '@noonwatt/core/format';
import {
  includesDay,
  type LocalDate,
  overlapsPeriod,
  type Period,
  weekdayOf,
} from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { CORNER, MIN_TOUCH, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  /** The days of a month, the months of a year, or years. */
  cells: readonly Period[];
  chosen: Period | undefined;
  today: LocalDate;
  canPick: (cell: Period) => boolean;
  /** Puts a dot under each cell that can be picked. */
  marksData: boolean;
  onPick: (cell: Period) => void;
}

function shortNameOf({ unit, from }: Period): string {
  if (unit === 'day') return String(Number(from.slice(8)));
  return formatDate(from, unit === 'month' ? 'shortMonth' : 'year');
}

export function CalendarGrid({
  cells,
  chosen,
  today,
  canPick,
  marksData,
  onPick,
}: Props): ReactNode {
  const styles = useStyles();
  const firstDay = cells[0]?.unit === 'day' ? cells[0].from : undefined;
  // Just under a seventh, so that rounding never wraps a week early.
  const width: DimensionValue = firstDay ? '14.28%' : '33.33%';

  return (
    <View style={styles.grid}>
      {firstDay &&
        WEEK.map(day => (
          <Text
            key={day}
            aria-hidden
            variant="caption"
            tone="muted"
            align="center"
            style={[styles.weekday, { width }]}
          >
            {weekdayName(day, 'short')}
          </Text>
        ))}
      {firstDay &&
        WEEK.slice(0, WEEK.indexOf(weekdayOf(firstDay))).map(day => (
          <View key={day} style={{ width }} />
        ))}
      {cells.map(cell => {
        const isChosen = chosen !== undefined && overlapsPeriod(cell, chosen);
        const isOpen = canPick(cell);
        return (
          <Touchable
            key={cell.from}
            aria-label={formatPeriod(cell) + (isChosen ? ', chosen' : '')}
            disabled={!isOpen}
            onPress={() => onPick(cell)}
            style={[styles.target, !firstDay && styles.largeTarget, { width }]}
          >
            <View
              style={[
                styles.cell,
                includesDay(cell, today) && styles.today,
                isChosen && styles.chosen,
              ]}
            >
              <Text
                variant={isOpen ? 'strong' : 'body'}
                tone={isChosen ? 'inverse' : 'text'}
              >
                {shortNameOf(cell)}
              </Text>
              {marksData && isOpen && (
                <View style={[styles.dot, isChosen && styles.chosenDot]} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const MOST_WEEKS_A_MONTH = 6;

const useStyles = themedStyles(({ colors, tones }) => ({
  // As tall as the longest month, so that the arrows stay under the thumb.
  grid: {
    minHeight: MOST_WEEKS_A_MONTH * MIN_TOUCH + SPACE.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
  },
  weekday: { height: SPACE.lg },
  target: { height: MIN_TOUCH, padding: 1 },
  largeTarget: { height: 1.5 * MIN_TOUCH, padding: SPACE.xs },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.md,
  },
  today: { borderWidth: 1, borderColor: tones.primary.solid },
  chosen: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: SPACE.xs,
    width: 4,
    height: 4,
    borderRadius: CORNER.pill,
    backgroundColor: tones.primary.solid,
  },
  chosenDot: { backgroundColor: colors.inverse },
}));
