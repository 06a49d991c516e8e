import type { ReactNode } from 'react';
import { ListRow } from '../../components';
import { useAction } from '../../hooks';
import { askAndDeleteAccount } from '../../store/deletion.store';

export function DeleteAccountRow(): ReactNode {
  const { run, isPending } = useAction(askAndDeleteAccount);
  return (
    <ListRow
      icon="account-cancel-outline"
      tone="bad"
      title="Delete account"
      onPress={run}
      isPending={isPending}
    />
  );
}
