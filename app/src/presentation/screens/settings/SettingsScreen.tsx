import type { ReactNode } from 'react';
import { ListRow, RowGroup, Screen } from '../../components';
import { useAction, useSite } from '../../hooks';
import { askAndDeleteSite, askAndLeaveSite } from '../../store/deletion.store';
import { AccountRows } from '../account/AccountRows';
import { DeleteAccountRow } from '../account/DeleteAccountRow';
import { VersionFooter } from '../account/VersionFooter';
import { PreferenceRows } from './PreferenceRows';
import { SiteRows } from './SiteRows';

export function SettingsScreen(): ReactNode {
  const { site, isOwner } = useSite();
  const giveUp = useAction(isOwner ? askAndDeleteSite : askAndLeaveSite);
  return (
    <Screen title="Settings">
      <SiteRows />
      <PreferenceRows />
      <AccountRows />
      <RowGroup label="Danger zone">
        <ListRow
          icon={isOwner ? 'delete-outline' : 'exit-run'}
          tone="bad"
          title={isOwner ? 'Delete site' : 'Leave site'}
          onPress={() => giveUp.run(site)}
          isPending={giveUp.isPending}
        />
        <DeleteAccountRow />
      </RowGroup>
      <VersionFooter />
    </Screen>
  );
}
