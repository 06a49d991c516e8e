import type { ChargerPriority } from '@noonwatt/core/contract';
import { showBanner } from '../../../components';
import { type Action, useAction, useSite } from '../../../hooks';
import { updateCharger } from '../../../store/charger.store';
import { PRIORITY_NAMES } from './priority-words';

export function announcePriority(
  priority: ChargerPriority,
  hasSchedules = false,
): void {
  const setsAside = priority === 'fastest' && hasSchedules;
  showBanner({
    tone: setsAside ? 'warning' : 'good',
    title: `The priority is now ${PRIORITY_NAMES[priority]}`,
    message: setsAside
      ? 'Your schedules are set aside until you choose another.'
      : undefined,
  });
}

export function usePriority(hasSchedules?: boolean): Action<[ChargerPriority]> {
  const { siteId } = useSite();
  return useAction(async (priority: ChargerPriority) => {
    await updateCharger({ siteId, body: { priority } });
    announcePriority(priority, hasSchedules);
  });
}
