import type { ReactNode } from 'react';
import { Notice } from '../../components';
import { useAppNavigation, useSite } from '../../hooks';

interface Props {
  /** Follows "to see": `what charging costs`. */
  toSee: string;
}

/** Stands wherever money would show on a site that has no tariff. */
export function AddTariffPrompt({ toSee }: Props): ReactNode {
  const { isOwner } = useSite();
  const { navigate } = useAppNavigation();
  const add = { label: 'Add a tariff', onPress: () => navigate('TariffForm') };
  return (
    <Notice
      icon="cash-plus"
      title="No tariff yet"
      message={
        isOwner
          ? `Enter what you pay for power to see ${toSee}.`
          : `Ask the site's owner to add one, to see ${toSee}.`
      }
      action={isOwner ? add : undefined}
    />
  );
}
