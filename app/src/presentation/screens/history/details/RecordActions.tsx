import type { ReadingsRange } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '../../../components';
import { useAction, useAppNavigation, useSite } from '../../../hooks';
import { sharePeriod, shareWholeRecord } from '../../../store/history.store';

interface Props {
  range: ReadingsRange;
  /** Names the period. */
  title: string;
}

export function RecordActions({ range, title }: Props): ReactNode {
  const { site, siteId, isOwner } = useSite();
  const navigation = useAppNavigation();
  const exportPeriod = useAction(() =>
    sharePeriod(
      siteId,
      range,
      `${site.name} ${range.from.slice(0, 10)} by ${range.resolution}`,
    ),
  );
  const exportAll = useAction(() =>
    shareWholeRecord(siteId, `${site.name} history`),
  );

  return (
    <RowGroup label="Your record">
      <ListRow
        icon="export-variant"
        title="Export this period"
        detail={`${title}, by ${range.resolution}, as CSV`}
        onPress={exportPeriod.run}
        isPending={exportPeriod.isPending}
      />
      <ListRow
        icon="database-export-outline"
        title="Export everything"
        detail="Every quarter-hour, with devices"
        onPress={exportAll.run}
        isPending={exportAll.isPending}
      />
      {isOwner && (
        <ListRow
          icon="file-upload-outline"
          title="Import earlier years"
          detail="From your meter or inverter"
          onPress={() => navigation.navigate('Imports')}
        />
      )}
      {isOwner && (
        <ListRow
          icon="pencil-outline"
          title="Corrections"
          detail="Mend a wrong reading"
          onPress={() => navigation.navigate('Corrections')}
        />
      )}
    </RowGroup>
  );
}
