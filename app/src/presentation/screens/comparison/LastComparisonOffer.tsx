import { type Both, withSharedUnit } from '@noonwatt/core/comparison';
import { formatPeriod } from '@noonwatt/core/format';
import type { Period } from '@noonwatt/core/time';
import { type ReactNode, useEffect, useState } from 'react';
import { Notice } from '../../components';
import { useSite } from '../../hooks';
import { comparisonStore } from '../../store/comparison.store';

interface Props {
  onOpen: (periods: Both<Period>) => void;
}

/** When a comparison cannot be had, offers the last one on this phone. */
export function LastComparisonOffer({ onOpen }: Props): ReactNode {
  const { siteId } = useSite();
  const [last, setLast] = useState<Both<Period>>();
  useEffect(() => {
    void comparisonStore.latestSaved(siteId).then(setLast);
  }, [siteId]);
  if (!last) return null;
  return (
    <Notice
      icon="history"
      title="Your last comparison is on this phone"
      message={`${formatPeriod(last.period)} against ${formatPeriod(last.base)}`}
      action={{ label: 'Open it', onPress: () => onOpen(withSharedUnit(last)) }}
    />
  );
}
