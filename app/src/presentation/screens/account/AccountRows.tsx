import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '../../components';
import { useAction, useAppNavigation, useUser } from '../../hooks';
import { exportMyData, signOut } from '../../store/account.store';

export function AccountRows(): ReactNode {
  const user = useUser();
  const { navigate } = useAppNavigation();
  const exportData = useAction(exportMyData);
  const leave = useAction(async () => signOut(), {
    confirm: {
      title: 'Sign out?',
      message:
        'Your data is removed from this phone. Your installation keeps running.',
      confirmLabel: 'Sign out',
      isDestructive: false,
    },
  });
  return (
    <RowGroup
      label="Account"
      footnote="Your data is yours. Only the members of a site see it, and it is shared with nobody else."
    >
      <ListRow
        icon="lock-outline"
        title={user?.hasPassword ? 'Change password' : 'Set a password'}
        onPress={() => navigate('Password')}
      />
      <ListRow
        icon="tray-arrow-down"
        title="Export my data"
        detail="Your account and sites, as CSV"
        onPress={exportData.run}
        isPending={exportData.isPending}
      />
      <ListRow
        icon="logout"
        tone="neutral"
        title="Sign out"
        detail={user?.email}
        onPress={leave.run}
      />
    </RowGroup>
  );
}
