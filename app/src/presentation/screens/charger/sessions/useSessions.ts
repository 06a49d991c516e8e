import type { ChargeSession } from '@noonwatt/core/contract';
import { formatPeriod } from '@noonwatt/core/format';
import type { Period } from '@noonwatt/core/time';
import {
  type Action,
  type Remote,
  useAction,
  useRemote,
  useSite,
} from '../../../hooks';
import { shareCsv } from '../../../store';
import { chargeSessionsStore } from '../../../store/charger.store';

/** A period's sessions, and the way to share them as a file. */
export function useSessions(period: Period): {
  sessions: Remote<ChargeSession[]>;
  share: Action<[]>;
} {
  const { siteId } = useSite();
  const request = { siteId, query: { from: period.from, to: period.to } };
  return {
    sessions: useRemote(chargeSessionsStore, request),
    share: useAction(() =>
      shareCsv(
        'exportChargeSessions',
        request,
        `charging ${formatPeriod(period)}`,
      ),
    ),
  };
}
