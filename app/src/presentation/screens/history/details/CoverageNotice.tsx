import type { Readings } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Notice } from '../../../components';
import { useSite } from '../../../hooks';

/** Above this, the share would read as 100%. */
const ROUNDS_TO_ALL = 0.995;

/** Says where the figures rest on less than a full, fine record. */
export function CoverageNotice({
  readings,
}: {
  readings: Readings;
}): ReactNode {
  const { format } = useSite();
  const { coverage } = readings.summary;

  return (
    <>
      {coverage > 0 && coverage < ROUNDS_TO_ALL && (
        <Notice
          tone="neutral"
          title={`${format.percent(100 * coverage)} of this period was measured`}
          message="The totals count only what was measured."
        />
      )}
      {readings.spread.includes(true) && (
        <Notice
          tone="neutral"
          title="Some energy is spread evenly"
          message="It was imported or corrected in longer steps than this graph has. Its totals are exact; its timing is not known."
        />
      )}
    </>
  );
}
