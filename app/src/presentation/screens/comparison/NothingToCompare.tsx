import type { ReactNode } from 'react';
import { Empty, Screen } from '../../components';
import { useAppNavigation, useSite } from '../../hooks';

/** The Compare screen of a site's first day. */
export function NothingToCompare(): ReactNode {
  const { isOwner } = useSite();
  const { navigate } = useAppNavigation();
  const bringIn = {
    label: 'Import earlier history',
    onPress: () => navigate('Imports'),
  };
  return (
    <Screen title="Compare">
      <Empty
        icon="compare-horizontal"
        title="Nothing to compare yet"
        message="This site's history starts today. From tomorrow you can set one day against another, and see what changed and why."
        action={isOwner ? bringIn : undefined}
      />
    </Screen>
  );
}
