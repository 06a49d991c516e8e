import { type ReactNode, useState } from 'react';
import { Loaded, Screen, Stepper } from '../../components';
import { useToday } from '../../components/calendar';
import { useRecordedDays, useRemote, useSite } from '../../hooks';
import { savingsStore } from '../../store/savings.store';
import { YearOfSavings } from './YearOfSavings';

export function SavingsScreen(): ReactNode {
  const { siteId } = useSite();
  const today = useToday();
  const { first = today } = useRecordedDays();
  const thisYear = Number(today.slice(0, 4));
  const [year, setYear] = useState(thisYear);
  const savings = useRemote(savingsStore, { siteId, query: { year } });

  return (
    <Screen title="Costs and savings" updatedAt={savings.updatedAt}>
      <Stepper
        noun="year"
        text={String(year)}
        canGoBack={first < `${year}-01-01`}
        canGoForward={year < thisYear}
        onStep={step => setYear(year + step)}
      />
      <Loaded remote={savings}>
        {data => (
          <YearOfSavings
            key={year}
            savings={data}
            isRunning={year === thisYear}
          />
        )}
      </Loaded>
    </Screen>
  );
}
