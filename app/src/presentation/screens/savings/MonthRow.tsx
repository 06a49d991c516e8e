import type { YearSavings } from '@noonwatt/core/contract';
import { formatDate } from '@noonwatt/core/format';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Text, Touchable } from '../../components';
import { GUTTER, SPACE } from '../../constants/theme';
import { useSite } from '../../hooks';
import { type LeadFigure, summariseMonth } from './savings-words';
import { SavingsRows } from './SavingsRows';

interface Props {
  figures: YearSavings['months'][number];
  lead: LeadFigure;
  hasTariff: boolean;
}

/** A month's savings, which opens to all its figures. */
export function MonthRow({ figures, lead, hasTariff }: Props): ReactNode {
  const { format } = useSite();
  const [isOpen, setOpen] = useState(false);
  const name = formatDate(`${figures.month}-01`, 'month');
  const summary = summariseMonth(figures, lead, format);
  const isPartlyUnpriced = summary !== null && figures.unpricedWh > 0;
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.head}
      >
        <Column gap="none" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="detail" tone="muted">
            {figures.consumptionWh === null
              ? 'Use not measured'
              : `${format.energy(figures.consumptionWh)} used`}
            {isPartlyUnpriced && ' · partly unpriced'}
          </Text>
        </Column>
        {summary && (
          <Text variant="strong" tone={summary.tone}>
            {summary.text}
          </Text>
        )}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size="sm" />
      </Touchable>
      {isOpen && (
        <Column
          role="group"
          aria-label={name}
          gap="gutter"
          style={styles.figures}
        >
          <SavingsRows figures={figures} hasTariff={hasTariff} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: GUTTER,
  },
  figures: { paddingBottom: SPACE.md },
});
