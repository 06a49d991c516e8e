import type { TariffTerms, ZoneToday } from '@noonwatt/core/contract';
import { knownOrNull } from '@noonwatt/core/energy';
import type { Formats } from '@noonwatt/core/format';
import {
  previewTariff,
  type PriceSeries,
  type PriceSpread,
} from '@noonwatt/core/tariffs';
import { QUARTER_HOUR } from '@noonwatt/core/time';
import { type ReactNode, useMemo } from 'react';
import { Card, FigureRow, Section, Text } from '../../../components';
import { useToday } from '../../../components/calendar';
import {
  Chart,
  type ChartData,
  clockTicks,
  useChartAxes,
} from '../../../components/chart';
import { useSite, useTheme } from '../../../hooks';

function spreadInWords(
  { lowest, mean, highest }: PriceSpread,
  format: Formats,
): { value: string; note?: string; detail?: string } {
  const value = format.pricePerKwh(mean);
  if (lowest === highest) return { value };
  const range = `${format.price(lowest)} to ${format.price(highest)}`;
  return { value, note: 'on average', detail: range };
}

function DayOfPrices({ prices }: { prices: PriceSeries }): ReactNode {
  const { site, format } = useSite();
  const { flows } = useTheme();
  const axis = useChartAxes().price;
  const data = useMemo((): ChartData => {
    const { start, length } = prices;
    const startOf = (index: number): number => start + index * QUARTER_HOUR;
    return {
      length,
      axis,
      ticks: clockTicks(start, QUARTER_HOUR, length, site.timezone),
      titleAt: index => format.timeRange(startOf(index), startOf(index + 1)),
      series: [
        { key: 'Import', color: flows.import, column: prices.importPrice },
        { key: 'Export', color: flows.export, column: prices.exportPrice },
      ].map(({ key, color, column }) => ({
        key,
        color,
        label: key,
        mark: 'step',
        values: Array.from(column, knownOrNull),
      })),
    };
  }, [prices, axis, flows, format, site.timezone]);
  return (
    <Chart data={data} height={110} summary="Today's prices by quarter-hour" />
  );
}

interface Props {
  /** Undefined while the form is incomplete. */
  terms: TariffTerms | undefined;
  zones: ZoneToday[];
}

export function TariffPreview({ terms, zones }: Props): ReactNode {
  const { site, format } = useSite();
  const today = useToday();
  const preview = terms && previewTariff(terms, zones, today, site.timezone);
  const title = "Today's all-in price";
  return (
    <Section title={title}>
      <Card role="group" aria-label={title}>
        {preview ? (
          <>
            <FigureRow
              label="You pay"
              {...spreadInWords(preview.buying, format)}
            />
            <FigureRow
              label="You get"
              {...spreadInWords(preview.selling, format)}
            />
            {terms.kind !== 'fixed' && <DayOfPrices prices={preview.prices} />}
          </>
        ) : (
          <Text tone="muted">
            {terms
              ? 'This zone has no market prices for today.'
              : 'Fill in the prices to see what a kWh comes to.'}
          </Text>
        )}
      </Card>
    </Section>
  );
}
