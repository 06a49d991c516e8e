import type { ReactNode } from 'react';
import { Button, Loaded, Screen } from '../../components';
import { useAppNavigation, useStaleSince } from '../../hooks';
import { Invitations } from '../members/Invitations';
import { MonthTotals } from './list/MonthTotals';
import { useSitesByMonth } from './list/useSitesByMonth';
import { HelpAndAccount } from './HelpAndAccount';
import { PairScreen } from './PairScreen';
import { SiteCard } from './list/SiteCard';

export function SiteListScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const { sites, ...month } = useSitesByMonth();
  const staleSince = useStaleSince(sites);
  if (sites.data?.length === 0) return <PairScreen />;
  return (
    <Screen title="Your sites" actions={<HelpAndAccount />}>
      <Loaded remote={sites}>
        {list => (
          <>
            <Invitations />
            {list.map(site => (
              <SiteCard key={site.id} site={site} staleSince={staleSince} />
            ))}
            <Button
              variant="secondary"
              icon="plus"
              label="Add site"
              onPress={() => navigate('Pair')}
            />
            <MonthTotals sites={list} {...month} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
