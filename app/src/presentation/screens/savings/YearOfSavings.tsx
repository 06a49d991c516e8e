import type { SavingsFigures, YearSavings } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Card, Empty, Hero, RowGroup, Section } from '../../components';
import { useSite } from '../../hooks';
import { AddTariffPrompt } from '../tariffs/AddTariffPrompt';
import { MonthRow } from './MonthRow';
import { answerOf, LEAD_NAMES, leadFigureOf } from './savings-words';
import { SavingsChart } from './SavingsChart';
import { SavingsRows } from './SavingsRows';

function isMeasured(figures: SavingsFigures): boolean {
  const { consumptionWh, importWh, exportWh, solarWh } = figures;
  return (consumptionWh ?? importWh ?? exportWh ?? solarWh) !== null;
}

interface Props {
  savings: YearSavings;
  isRunning: boolean;
}

export function YearOfSavings({ savings, isRunning }: Props): ReactNode {
  const { site, format } = useSite();
  const { year, total, hasTariff } = savings;
  const months = savings.months.filter(
    month => isMeasured(month) || month.standingCharges > 0,
  );
  const lead = leadFigureOf(site, total, format);
  const when = isRunning ? 'so far this year' : `in ${year}`;

  return (
    <>
      {!hasTariff && <AddTariffPrompt toSee="your costs and savings" />}
      {isMeasured(total) ? (
        <>
          {hasTariff && (
            <Hero
              eyebrow={LEAD_NAMES[lead]}
              icon={lead === 'savings' ? 'piggy-bank-outline' : 'cash'}
              {...answerOf(total, lead, when, format)}
            />
          )}
          {total[lead] !== null && (
            <SavingsChart savings={savings} lead={lead} />
          )}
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
                  lead={lead}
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
