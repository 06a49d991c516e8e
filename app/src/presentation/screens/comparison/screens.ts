import type { Period } from '@noonwatt/core/time';
import { CompareScreen } from './CompareScreen';

export type ComparisonParams = {
  Compare: {
    period: Period;
    /** Without one, the nearest usual period that has data. */
    base?: Period;
    /** What the overlay opens on: a measure, or a load's key. */
    subject?: string;
  };
};

export const comparisonScreens = { Compare: CompareScreen };
