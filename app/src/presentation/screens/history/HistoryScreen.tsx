import type { ReactNode } from 'react';
import { Empty, Loaded, Screen } from '../../components';
import { useAppNavigation, useNow, useSite } from '../../hooks';
import { useRecordedDays } from '../../hooks/useRecordedDays';
import type { ScreenProps } from '../../navigation/params';
import { RUNNING_PERIOD_POLL_MS } from '../../store/history.store';
import { DAY_BY_HOUR } from './history-view';
import { RecordExplorer } from './RecordExplorer';

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactNode {
  const { site, isOwner } = useSite();
  const navigation = useAppNavigation();
  const now = useNow();
  const { remote, first, hasData } = useRecordedDays(RUNNING_PERIOD_POLL_MS);

  if (first !== undefined) {
    return (
      <RecordExplorer
        opensOn={route.params ?? { view: DAY_BY_HOUR, lens: 'flows' }}
        extent={{ zone: site.timezone, first, now }}
        hasData={hasData}
      />
    );
  }
  const importFile = {
    label: 'Import earlier years',
    onPress: () => navigation.navigate('Imports'),
  };
  return (
    <Screen title="History" updatedAt={remote.updatedAt}>
      <Loaded remote={remote}>
        {() => (
          <Empty
            icon="chart-bar"
            title="Data appears within a few minutes"
            message="From then on, every quarter-hour is kept for good."
            action={isOwner ? importFile : undefined}
          />
        )}
      </Loaded>
    </Screen>
  );
}
