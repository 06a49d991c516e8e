import { formatPeriod } from '@noonwatt/core/format';
import { periodAround } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/params';
import { SessionRows } from './ChargeRows';
import { SessionsReport } from './SessionsReport';
import { useSessions } from './useSessions';

export function ChargeMonthScreen({
  route,
}: ScreenProps<'ChargeMonth'>): ReactNode {
  const month = periodAround('month', route.params.month);
  const { sessions, share } = useSessions(month);
  return (
    <Screen title={formatPeriod(month)} updatedAt={sessions.updatedAt}>
      <Loaded remote={sessions}>
        {all => (
          <SessionsReport sessions={all} share={share}>
            <SessionRows sessions={all} />
          </SessionsReport>
        )}
      </Loaded>
    </Screen>
  );
}
