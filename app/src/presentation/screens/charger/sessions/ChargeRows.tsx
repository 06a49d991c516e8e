import type { ChargeMonth } from '@noonwatt/core/charging';
import type { ChargeSession, ChargeTotals } from '@noonwatt/core/contract';
import { capitalise, formatDate } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import { Column, ListRow, RowGroup, Text } from '../../../components';
import { useAppNavigation, useSite } from '../../../hooks';
import { describeEnergy, describeSaving, describeTimes } from './session-words';

function Cost({ totals }: { totals: ChargeTotals }): ReactNode {
  const { format } = useSite();
  const saving = describeSaving(totals, format);
  return (
    <Column gap="none" align="flex-end">
      <Text variant="strong">{format.money(totals.cost)}</Text>
      {saving && (
        <Text variant="detail" tone={saving.tone}>
          {saving.text}
        </Text>
      )}
    </Column>
  );
}

export function SessionRows({
  sessions,
}: {
  sessions: ChargeSession[];
}): ReactNode {
  const { format } = useSite();
  return (
    <RowGroup>
      {sessions.map(session => (
        <ListRow
          key={session.pluggedInAt}
          title={format.date(session.pluggedInAt, 'weekdayDate')}
          detail={`${capitalise(describeTimes(session, format))}\n${describeEnergy(session, format)}`}
          trailing={<Cost totals={session} />}
        />
      ))}
    </RowGroup>
  );
}

export function MonthRows({ months }: { months: ChargeMonth[] }): ReactNode {
  const { format } = useSite();
  const { navigate } = useAppNavigation();
  return (
    <RowGroup>
      {months.map(({ month, totals }) => (
        <ListRow
          key={month}
          title={formatDate(month, 'month')}
          detail={describeEnergy(totals, format)}
          trailing={<Cost totals={totals} />}
          onPress={() => navigate('ChargeMonth', { month })}
        />
      ))}
    </RowGroup>
  );
}
