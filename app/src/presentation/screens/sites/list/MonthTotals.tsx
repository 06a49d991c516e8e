import type { SiteListItem } from '@noonwatt/core/contract';
import { addKnown, byName, knownOrNull, UNKNOWN } from '@noonwatt/core/energy';
import { formatPeriod } from '@noonwatt/core/format';
import { localDateAt, type Period, stepPeriod } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Row,
  RowGroup,
  Section,
  Stepper,
  Text,
} from '../../../components';
import { CORNER, SPACE } from '../../../constants/theme';
import { useFormats, useNow, useTheme } from '../../../hooks';

const FLOWS = [
  {
    field: 'consumptionWh',
    flow: 'consumption',
    label: 'Consumption',
    needsSolar: false,
  },
  { field: 'importWh', flow: 'import', label: 'Import', needsSolar: false },
  { field: 'solarWh', flow: 'solar', label: 'Solar', needsSolar: true },
  { field: 'exportWh', flow: 'export', label: 'Export', needsSolar: true },
] as const;

function sumOf(sites: SiteListItem[]): SiteListItem['totals'] {
  return byName(
    FLOWS.map(({ field }) => field),
    field =>
      knownOrNull(
        sites
          .map(site => site.totals?.[field] ?? UNKNOWN)
          .reduce(addKnown, UNKNOWN),
      ),
  );
}

function SiteTotals({ site }: { site: SiteListItem }): ReactNode {
  const format = useFormats(site);
  const { flows } = useTheme();
  const { name, hasSolar, totals } = site;
  const shown = FLOWS.filter(
    ({ field, needsSolar }) => hasSolar || !needsSolar || totals?.[field],
  );
  return (
    <Column role="group" aria-label={name} style={styles.site}>
      <Text variant="heading">{name}</Text>
      <Row wrap align="flex-start">
        {shown.map(({ field, flow, label }) => {
          const energy = format.energy(totals?.[field]);
          return (
            <View
              key={field}
              accessible
              role="group"
              aria-label={`${label}, ${energy}`}
              style={styles.figure}
            >
              <Row gap="xs">
                <View style={[styles.dot, { backgroundColor: flows[flow] }]} />
                <Text variant="detail" tone="muted">
                  {label}
                </Text>
              </Row>
              <Text variant="strong">{energy}</Text>
            </View>
          );
        })}
      </Row>
    </Column>
  );
}

interface Props {
  sites: SiteListItem[];
  month: Period;
  onMonthChange: (month: Period) => void;
}

/** A month's energy of each site and of them all, for those who have several. */
export function MonthTotals({ sites, month, onMonthChange }: Props): ReactNode {
  const now = useNow();
  const [first, second] = sites;
  if (!first || !second) return null;

  const together = {
    ...first,
    name: 'All sites',
    hasSolar: sites.some(site => site.hasSolar),
    totals: sumOf(sites),
  };
  return (
    <Section title="Totals by month">
      <Stepper
        noun="month"
        text={formatPeriod(month)}
        canGoForward={sites.some(
          site => month.to <= localDateAt(now, site.timezone),
        )}
        onStep={step => onMonthChange(stepPeriod(month, step))}
      />
      <RowGroup>
        <SiteTotals site={together} />
        {sites.map(site => (
          <SiteTotals key={site.id} site={site} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  site: { paddingVertical: SPACE.md },
  figure: { flexGrow: 1, flexBasis: '40%' },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: CORNER.pill },
});
