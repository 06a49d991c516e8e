import { totalOfCharges } from '@noonwatt/core/charging';
import type { ChargeSession } from '@noonwatt/core/contract';
import { countOf } from '@noonwatt/core/format';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button, Empty, Hero, Notice, Text } from '../../../components';
import { type Action, useSite } from '../../../hooks';
import { NoPricesNotice } from '../../tariffs/NoPricesNotice';
import { HeroFigures } from '../HeroFigures';
import { totalsFigures, totalsHeadline } from './session-words';

interface Props extends PropsWithChildren {
  sessions: ChargeSession[];
  share: Action<[]>;
}

/** The totals of some sessions above its children, and their export below. */
export function SessionsReport({
  sessions,
  share,
  children,
}: Props): ReactNode {
  const { format } = useSite();
  if (sessions.length === 0) {
    return (
      <Empty
        icon="ev-station"
        title="No sessions in this period"
        message="Each time the car charges, its energy, cost and saving are kept here."
      />
    );
  }
  const totals = totalOfCharges(sessions);
  const { cost, unpricedWh } = totals;
  return (
    <>
      <Hero
        icon="ev-station"
        eyebrow={countOf(sessions.length, 'session')}
        title={totalsHeadline(totals, format)}
      >
        <HeroFigures figures={totalsFigures(totals, format)} />
      </Hero>
      {cost === null && <NoPricesNotice toSee="what charging costs" />}
      {cost !== null && unpricedWh > 0 && (
        <Notice
          tone="warning"
          message={`${format.energy(unpricedWh)} has no price, and is left out of the cost.`}
        />
      )}
      {children}
      <Button
        label="Export as CSV"
        icon="export-variant"
        variant="secondary"
        onPress={share.run}
        isPending={share.isPending}
      />
      <Text variant="detail" tone="muted" align="center">
        Own solar counts at the export price. Savings are against full power
        from the moment of plugging in.
      </Text>
    </>
  );
}
