import type { Readings } from '@noonwatt/core/contract';
import type { Flow } from '@noonwatt/core/energy';
import { formatDate } from '@noonwatt/core/format';
import {
  type Instant,
  type LocalDate,
  type Period,
  startOfDay,
} from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  FilterPills,
  ListRow,
  Loaded,
  Row,
  Section,
  Text,
} from '../../../components';
import { useToday } from '../../../components/calendar';
import { withOpacity } from '../../../constants/theme';
import { useRemote, useSite, useTheme } from '../../../hooks';
import { readingsStore } from '../../../store/history.store';
import { flowsOf } from '../../../constants/flow-looks';
import { type DayFigure, shadeDays } from './year-days';
import { YearGrid } from './YearGrid';

interface Props {
  year: Period;
  onOpenDay: (start: Instant) => void;
}

const SHADE_OPACITIES = [0.14, 0.28, 0.44, 0.62, 0.8, 1];

function ShadeKey({ shades }: { shades: readonly string[] }): ReactNode {
  return (
    <Row aria-hidden gap="xs" justify="center">
      <Text variant="caption" tone="muted">
        Less
      </Text>
      {shades.map(shade => (
        <View key={shade} style={[styles.shade, { backgroundColor: shade }]} />
      ))}
      <Text variant="caption" tone="muted">
        More
      </Text>
    </Row>
  );
}

function YearCard({
  year,
  onOpenDay,
  readings,
}: Props & { readings: Readings }): ReactNode {
  const { site, format } = useSite();
  const { flows, colors } = useTheme();
  const today = useToday();
  const [flow, setFlow] = useState<Flow>('consumptionWh');
  const [chosen, setChosen] = useState<LocalDate>();

  const offered = flowsOf(site, readings.totals).filter(
    ({ color }) => color !== 'battery',
  );
  const color =
    flows[offered.find(look => look.flow === flow)?.color ?? 'consumption'];
  const shades = SHADE_OPACITIES.map(opacity => withOpacity(color, opacity));
  const { days, highest, lowest } = shadeDays(readings, flow, {
    year,
    today,
    shades,
    blank: withOpacity(colors.page, 0.6),
  });

  const dayRow = (detail: string, day: DayFigure | undefined): ReactNode =>
    day && (
      <ListRow
        title={formatDate(day.date, 'weekdayDate')}
        detail={detail}
        value={format.energy(day.wh)}
        onPress={
          day.wh === null
            ? undefined
            : () => onOpenDay(startOfDay(day.date, site.timezone))
        }
      />
    );

  return (
    <Card>
      <FilterPills
        label="Shade days by"
        options={offered.map(look => ({ value: look.flow, label: look.label }))}
        value={flow}
        onChange={setFlow}
      />
      <YearGrid
        year={year}
        looks={days}
        summary="The year as a calendar, each day shaded by its energy"
        chosen={chosen}
        onChoose={setChosen}
      />
      <ShadeKey shades={shades} />
      <Column gap="none">
        {dayRow(
          'The day you tapped',
          days.find(({ date }) => date === chosen),
        )}
        {dayRow('Highest day', highest)}
        {dayRow('Lowest day', lowest)}
      </Column>
    </Card>
  );
}

/** A year as a heat map, to find its unusual days. */
export function YearMap(props: Props): ReactNode {
  const { siteId } = useSite();
  const { from, to } = props.year;
  const days = useRemote(readingsStore, {
    siteId,
    query: { resolution: 'day', from, to },
  });

  return (
    <Section title="The year, day by day">
      <Loaded remote={days}>
        {readings => <YearCard readings={readings} {...props} />}
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({ shade: { width: 12, height: 12 } });
