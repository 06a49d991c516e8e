import type { ReactNode } from 'react';
import { IconButton } from '../../components';
import { useAppNavigation } from '../../hooks';

/** Header buttons for those who have no site open, and so no Settings tab. */
export function HelpAndAccount(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <>
      <IconButton
        icon="lifebuoy"
        label="Support"
        onPress={() => navigate('Support')}
      />
      <IconButton
        icon="account-circle-outline"
        label="Account"
        onPress={() => navigate('Account')}
      />
    </>
  );
}
