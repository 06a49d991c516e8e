import type { SavingsFigures, YearSavings } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import { Card, Empty, Hero, RowGroup, Section } from '../../components';
import { useSite } from '../../hooks';
import { AddTariffPrompt } from '../tariffs/AddTariffPrompt';
import { MonthRow } from './MonthRow';
import { SavingsChart } from './SavingsChart';
import { SavingsRows } from './SavingsRows';

const BASELINE =
  'Measured against buying all the power you used from the grid, at the same prices, with no solar and no battery.';

const HALF_A_CENT = 0.005;

function isMeasured(figures: SavingsFigures): boolean {
  const { consumptionWh, importWh, exportWh, solarWh } = figures;
  return (consumptionWh ?? importWh ?? exportWh ?? solarWh) !== null;
}

function answerOf(
  savings: number | null,
  when: string,
  format: Formats,
): string {
  if (savings === null) return `Savings ${when} are not known`;
  return savings <= -HALF_A_CENT
    ? `You paid ${format.money(-savings)} extra ${when}`
    : `You saved ${format.money(savings)} ${when}`;
}

interface Props {
  savings: YearSavings;
  isRunning: boolean;
}

export function YearOfSavings({ savings, isRunning }: Props): ReactNode {
  const { format } = useSite();
  const { year, total, hasTariff } = savings;
  const months = savings.months.filter(
    month => isMeasured(month) || month.standingCharges > 0,
  );
  const when = isRunning ? 'so far this year' : `in ${year}`;

  return (
    <>
      {!hasTariff && <AddTariffPrompt toSee="your costs and savings" />}
      {isMeasured(total) ? (
        <>
          {hasTariff && (
            <Hero
              eyebrow="Savings"
              icon="piggy-bank-outline"
              title={answerOf(total.savings, when, format)}
              detail={BASELINE}
            />
          )}
          {total.savings !== null && <SavingsChart savings={savings} />}
          <Section title={`${year} in total`}>
            <Card role="group" aria-label={`${year} in total`}>
              <SavingsRows figures={total} hasTariff={hasTariff} />
            </Card>
          </Section>
          <Section title="By month">
            <RowGroup>
              {months.reverse().map(month => (
                <MonthRow
                  key={month.month}
                  figures={month}
                  hasTariff={hasTariff}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      ) : (
        <Empty
          icon="piggy-bank-outline"
          title={`Nothing measured in ${year}`}
          message={
            isRunning
              ? 'Data appears within a few minutes.'
              : 'Choose another year.'
          }
        />
      )}
    </>
  );
}
