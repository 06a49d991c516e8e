import type { SiteListItem } from '@noonwatt/core/contract';
import { addKnown, byName, knownOrNull, UNKNOWN } from '@noonwatt/core/energy';
import { formatPeriod } from '@noonwatt/core/format';
import { localDateAt, type Period, stepPeriod } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Row, Stepper, Text } from '../../components';
import { useFormats, useNow, useTheme } from '../../hooks';

const FLOWS = [
  { field: 'consumptionWh', flow: 'consumption', label: 'Consumption' },
  { field: 'solarWh', flow: 'solar', label: 'Solar' },
  { field: 'importWh', flow: 'import', label: 'Import' },
  { field: 'exportWh', flow: 'export', label: 'Export' },
] as const;

interface TotalsProps {
  site: Pick<SiteListItem, 'timezone' | 'currency' | 'totals'>;
}

/** A month's energy, for a site's card. */
export function SiteMonthTotals({ site }: TotalsProps): ReactNode {
  const format = useFormats(site);
  const { flows } = useTheme();
  return (
    <Row wrap>
      {FLOWS.map(({ field, flow, label }) => {
        const energy = format.energy(site.totals?.[field]);
        return (
          <Row
            key={field}
            accessible
            role="group"
            aria-label={`${label}, ${energy}`}
            gap="xs"
            align="flex-start"
            style={styles.figure}
          >
            <Icon name="circle-medium" size="sm" color={flows[flow]} />
            <Column gap="none" grow>
              <Text variant="detail" tone="muted">
                {label}
              </Text>
              <Text variant="strong">{energy}</Text>
            </Column>
          </Row>
        );
      })}
    </Row>
  );
}

interface SumProps {
  sites: SiteListItem[];
  month: Period;
  onMonthChange: (month: Period) => void;
}

/** The month stepper, and that month's sum over all the sites. */
export function AllSitesMonth({
  sites,
  month,
  onMonthChange,
}: SumProps): ReactNode {
  const now = useNow();
  const [first] = sites;
  const totals = byName(
    FLOWS.map(({ field }) => field),
    field =>
      knownOrNull(
        sites
          .map(site => site.totals?.[field] ?? UNKNOWN)
          .reduce(addKnown, UNKNOWN),
      ),
  );
  return (
    <>
      <Stepper
        noun="month"
        text={formatPeriod(month)}
        canGoForward={sites.some(
          site => month.to <= localDateAt(now, site.timezone),
        )}
        onStep={step => onMonthChange(stepPeriod(month, step))}
      />
      <Card role="group" aria-label="All sites">
        <Text variant="heading">All sites together</Text>
        {first && <SiteMonthTotals site={{ ...first, totals }} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: '40%' },
});
