import { type LocalDate, localDateAt } from '@noonwatt/core/time';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSite';

/** Today at the site, wherever the phone is. */
export function useToday(): LocalDate {
  return localDateAt(useNow(), useSite().site.timezone);
}
