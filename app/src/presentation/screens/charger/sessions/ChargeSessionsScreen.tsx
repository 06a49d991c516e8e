import { sessionsByMonth } from '@noonwatt/core/charging';
import { formatPeriod } from '@noonwatt/core/format';
import { periodAround, stepPeriod } from '@noonwatt/core/time';
import { type ReactNode, useMemo, useState } from 'react';
import { Loaded, Screen, Section, Stepper } from '../../../components';
import { useToday } from '../../../components/calendar';
import { useRecordedDays, useSite } from '../../../hooks';
import { MonthRows, SessionRows } from './ChargeRows';
import { MonthsChart } from './MonthsChart';
import { SessionsReport } from './SessionsReport';
import { useSessions } from './useSessions';

const LATEST_SHOWN = 3;

export function ChargeSessionsScreen(): ReactNode {
  const { timezone } = useSite().site;
  const today = useToday();
  const { first = today } = useRecordedDays();
  const [year, setYear] = useState(() => periodAround('year', today));
  const { sessions, share } = useSessions(year);
  const months = useMemo(
    () => sessionsByMonth(sessions.data ?? [], timezone),
    [sessions.data, timezone],
  );
  return (
    <Screen title="Charging sessions" updatedAt={sessions.updatedAt}>
      <Stepper
        noun="year"
        text={formatPeriod(year)}
        canGoBack={first < year.from}
        canGoForward={year.to <= today}
        onStep={step => setYear(stepPeriod(year, step))}
      />
      <Loaded remote={sessions}>
        {all => (
          <SessionsReport sessions={all} share={share}>
            <MonthsChart year={year.from} months={months} />
            <Section title="Latest">
              <SessionRows sessions={all.slice(0, LATEST_SHOWN)} />
            </Section>
            <Section title="By month">
              <MonthRows months={months} />
            </Section>
          </SessionsReport>
        )}
      </Loaded>
    </Screen>
  );
}
