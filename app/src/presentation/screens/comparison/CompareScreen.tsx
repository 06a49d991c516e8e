import { type Both, queryOf, withUsualBase } from '@noonwatt/core/comparison';
import type { Period } from '@noonwatt/core/time';
import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { IconButton, Loaded, Screen } from '../../components';
import { useToday } from '../../components/calendar';
import { useAction, useRecordedDays, useRemote, useSite } from '../../hooks';
import { useLastData } from '../../hooks/useLastData';
import type { ScreenProps } from '../../navigation/params';
import { comparisonStore, shareComparison } from '../../store/comparison.store';
import { Findings } from './Findings';
import { LastComparisonOffer } from './LastComparisonOffer';
import { NothingToCompare } from './NothingToCompare';
import { PeriodsBar } from './periods/PeriodsBar';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const { period, base } = route.params;
  const { siteId } = useSite();
  const today = useToday();
  const recorded = useRecordedDays();
  const [chosen, setChosen] = useState<Both<Period> | undefined>(
    base && { period, base },
  );
  const [subjectKey, setSubjectKey] = useState(route.params.subject);
  const scroller = useRef<ScrollView>(null);

  const periods = chosen ?? withUsualBase(period, recorded.hasData);
  // The usual base depends on which days have data.
  const isDecided = chosen ?? recorded.remote.data ?? recorded.remote.error;
  const comparison = useRemote(
    comparisonStore,
    isDecided ? { siteId, query: queryOf(periods) } : null,
  );
  const shown = useLastData(comparison);
  const share = useAction(() => shareComparison(siteId, periods));

  const hasOnlyToday =
    recorded.remote.data && (recorded.first ?? today) >= today;
  if (hasOnlyToday) return <NothingToCompare />;

  return (
    <Screen
      title="Compare"
      updatedAt={comparison.updatedAt}
      scrollRef={scroller}
      actions={
        <IconButton
          icon="share-variant-outline"
          label="Share as CSV"
          disabled={!comparison.data}
          isPending={share.isPending}
          onPress={share.run}
        />
      }
    >
      <PeriodsBar periods={periods} recorded={recorded} onChange={setChosen} />
      {!comparison.data && comparison.error !== undefined && (
        <LastComparisonOffer onOpen={setChosen} />
      )}
      <Loaded remote={shown}>
        {data => (
          <Findings
            comparison={data}
            isSuperseded={!comparison.data}
            subjectKey={subjectKey}
            onSubjectChange={setSubjectKey}
            scrollTo={y => scroller.current?.scrollTo({ y })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
