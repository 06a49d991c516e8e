import {
  basisNote,
  type BillStepName,
  billWalkOf,
  ownShareOf,
  shortNames,
  SIDES,
} from '@noonwatt/core/comparison';
import type { Bill, Comparison } from '@noonwatt/core/contract';
import { capitalise, type Formats } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import { Notice, RowGroup, Section } from '../../../components';
import { useSite } from '../../../hooks';
import { AddTariffPrompt } from '../../tariffs/AddTariffPrompt';
import { describeShift } from '../change-words';
import { ChangeRow, SumRow } from './ChangeRow';

const FOOTNOTE =
  'The bill is import cost, less export revenue, plus standing charges.';

/** The figures behind each step, from the base's to the period's. */
function evidenceOf(bill: Bill, format: Formats): Record<BillStepName, string> {
  const prices = `Average price ${describeShift(bill.averagePrice, format.price)}`;
  const exported = describeShift(bill.exportWh, format.energy);
  return {
    amount: describeShift(bill.importWh, format.energy),
    prices:
      bill.steps.timing === null
        ? `${prices}, and any change in timing`
        : prices,
    timing: 'How much of it you bought in the cheaper hours',
    exportRevenue: SIDES.some(side => bill.exportPrice[side] === null)
      ? exported
      : `${exported}\nPrice ${describeShift(bill.exportPrice, format.price)}`,
    standingCharges: 'Due each day, whatever you use',
  };
}

function BillSteps({
  comparison,
  bill,
}: {
  comparison: Comparison;
  bill: Bill;
}): ReactNode {
  const { format } = useSite();
  const names = shortNames(comparison);
  const { period, base, steps } = billWalkOf(bill, comparison);
  const evidence = evidenceOf(bill, format);
  const range = [period, ...steps.map(step => step.from)];
  const ownShare = ownShareOf(comparison, 'cost');
  const label = ownShare
    ? `The ${format.percent(100 * ownShare)} of the time priced in both`
    : basisNote(comparison, format);
  return (
    <RowGroup label={label ?? undefined} footnote={FOOTNOTE}>
      <SumRow title={names.base} value={format.money(base)} />
      {steps.map(({ name, cause, amount, from }) => (
        <ChangeRow
          key={name}
          title={capitalise(cause)}
          detail={evidence[name]}
          change={format.signed(amount, format.money)}
          span={{ from, to: from + amount, range }}
        />
      ))}
      <SumRow title={names.period} value={format.money(period)} />
    </RowGroup>
  );
}

export function BillSection({
  comparison,
}: {
  comparison: Comparison;
}): ReactNode {
  const { bill, hasTariff } = comparison;
  return (
    <Section title="Why the bill moved">
      {bill && <BillSteps comparison={comparison} bill={bill} />}
      {!bill && hasTariff && (
        <Notice
          tone="neutral"
          message="These periods share no time with both a reading of import and a price."
        />
      )}
      {!hasTariff && <AddTariffPrompt toSee="why the bill moved" />}
    </Section>
  );
}
