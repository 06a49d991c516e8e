import { type Both, queryOf, withUsualBase } from '@noonwatt/core/comparison';
import type { Period } from '@noonwatt/core/time';
import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { IconButton, Loaded, Screen } from '../../components';
import { SPACE } from '../../constants/theme';
import { useAction, useRemote, useSite } from '../../hooks';
import { useRecordedDays } from '../../hooks/useRecordedDays';
import type { ScreenProps } from '../../navigation/params';
import { comparisonStore, shareComparison } from '../../store/comparison.store';
import { Findings } from './Findings';
import { LastComparisonOffer } from './LastComparisonOffer';
import { PeriodsBar } from './periods/PeriodsBar';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const { period, base } = route.params;
  const { siteId } = useSite();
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
  const share = useAction(() => shareComparison(siteId, periods));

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
      <Loaded remote={comparison}>
        {data => (
          <Findings
            comparison={data}
            subjectKey={subjectKey}
            onSubjectChange={setSubjectKey}
            scrollTo={y => scroller.current?.scrollTo({ y: y - SPACE.md })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
