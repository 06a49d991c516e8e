import type { ReactNode } from 'react';
import { Button, Loaded, Screen } from '../../components';
import { useAppNavigation, useRemote } from '../../hooks';
import { siteListStore } from '../../store/sites.store';
import { Invitations } from '../members/Invitations';
import { HelpAndAccount } from './HelpAndAccount';
import { PairScreen } from './PairScreen';
import { SiteCard } from './SiteCard';

export function SiteListScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const sites = useRemote(siteListStore, { query: {} });
  if (sites.data?.length === 0) return <PairScreen />;
  return (
    <Screen title="Your sites" actions={<HelpAndAccount />}>
      <Loaded remote={sites}>
        {list => (
          <>
            <Invitations />
            {list.map(site => (
              <SiteCard key={site.id} site={site} />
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
