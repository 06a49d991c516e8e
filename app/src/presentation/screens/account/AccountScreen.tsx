import type { ReactNode } from 'react';
import { RowGroup, Screen } from '../../components';
import { AccountRows } from './AccountRows';
import { DeleteAccountRow } from './DeleteAccountRow';
import { VersionFooter } from './VersionFooter';

/** The part of Settings that needs no site. */
export function AccountScreen(): ReactNode {
  return (
    <Screen title="Your account" canRefresh={false}>
      <AccountRows />
      <RowGroup label="Danger zone">
        <DeleteAccountRow />
      </RowGroup>
      <VersionFooter />
    </Screen>
  );
}
