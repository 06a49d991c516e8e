import type { ChargerPriority } from '@noonwatt/core/contract';
import { showBanner } from '../../../components';

/** Saving a schedule that is on moves the priority away from Fastest. */
export function announceSaved(
  title: string,
  { enabled }: { enabled: boolean },
  priorityBefore: ChargerPriority | undefined,
): void {
  showBanner({
    tone: 'good',
    title,
    message:
      enabled && priorityBefore === 'fastest'
        ? 'The priority went from Fastest to Solar only, so that the schedule picks the times.'
        : undefined,
  });
}
