import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '../../components';
import { SITE_TYPES } from '../../constants/site-types';
import { useAppNavigation, useSite, useTheme } from '../../hooks';

function MembersRow(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon="account-multiple-outline"
      title="Members"
      onPress={() => navigate('Members')}
    />
  );
}

/** Members see none of the rows that set a site up. */
export function SiteRows(): ReactNode {
  const { site, isOwner } = useSite();
  const { navigate } = useAppNavigation();
  const { flows } = useTheme();

  if (!isOwner) {
    return (
      <RowGroup
        label="Site"
        footnote="You are a member here. The owner sets the site up."
      >
        <MembersRow />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup label="Site">
        <ListRow
          icon={SITE_TYPES[site.type].icon}
          title="Site details"
          detail="Name, location and panels"
          onPress={() => navigate('SiteDetails')}
        />
        <ListRow
          icon="cash-multiple"
          title="Tariff and currency"
          value={site.currency}
          onPress={() => navigate('Tariffs')}
        />
        <MembersRow />
      </RowGroup>
      <RowGroup label="Installation">
        {site.hasCharger && (
          <ListRow
            icon="ev-station"
            color={flows.car}
            title="Charger settings"
            detail="Its power, and your grid limit"
            onPress={() => navigate('ChargerSettings')}
          />
        )}
        {site.hasBattery && (
          <ListRow
            icon="home-battery-outline"
            color={flows.battery}
            title="Battery"
            onPress={() => navigate('Battery')}
          />
        )}
        <ListRow
          icon="router-wireless"
          title="Replace the gateway"
          detail={
            site.gatewaySerial
              ? `Serial ${site.gatewaySerial}`
              : 'This site has none now'
          }
          onPress={() => navigate('ReplaceGateway')}
        />
        <ListRow
          icon="plus"
          title="Pair another installation"
          onPress={() => navigate('Pair')}
        />
      </RowGroup>
      <RowGroup label="History">
        <ListRow
          icon="file-upload-outline"
          title="Import history"
          detail="Earlier years, from a file"
          onPress={() => navigate('Imports')}
        />
        <ListRow
          icon="pencil-outline"
          title="Corrections"
          onPress={() => navigate('Corrections')}
        />
      </RowGroup>
    </>
  );
}
