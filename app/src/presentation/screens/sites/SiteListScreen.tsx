import type { ReactNode } from 'react';
import { Button, Loaded, Screen } from '../../components';
import { useAppNavigation } from '../../hooks';
import { Invitations } from '../members/Invitations';
import { AllSitesMonth, SiteMonthTotals } from '../savings/SiteMonth';
import { useSitesByMonth } from '../savings/useSitesByMonth';
import { HelpAndAccount } from './HelpAndAccount';
import { PairScreen } from './PairScreen';
import { SiteCard } from './SiteCard';

export function SiteListScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const { sites, ...month } = useSitesByMonth();
  if (sites.data?.length === 0) return <PairScreen />;
  return (
    <Screen title="Your sites" actions={<HelpAndAccount />}>
      <Loaded remote={sites}>
        {list => (
          <>
            <Invitations />
            {list.length > 1 && <AllSitesMonth sites={list} {...month} />}
            {list.map(site => (
              <SiteCard key={site.id} site={site}>
                {list.length > 1 && <SiteMonthTotals site={site} />}
              </SiteCard>
            ))}
            <Button
              variant="secondary"
              icon="plus"
              label="Add site"
              onPress={() => navigate('Pair')}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
