import type { Site } from '@noonwatt/core/contract';
import { createFormats, type Formats } from '@noonwatt/core/format';
import { useMemo } from 'react';
import { usePreferences } from '../store/preferences.store';
import { services } from '../store/services';

export function useFormats({
  timezone,
  currency,
}: Pick<Site, 'timezone' | 'currency'>): Formats {
  const powerUnit = usePreferences(state => state.powerUnit);
  const { locale } = services().deviceInfo;
  return useMemo(
    () => createFormats({ timezone, currency, locale, powerUnit }),
    [timezone, currency, locale, powerUnit],
  );
}
