import type { ReactNode } from 'react';
import { Notice } from '../../components';
import { useAppNavigation, useSite } from '../../hooks';

/** For a device that the gateway no longer reports, and may know by a new name. */
export function MatchPrompt({ name }: { name: string }): ReactNode {
  const { isOwner } = useSite();
  const { navigate } = useAppNavigation();
  const match = {
    label: 'Match devices',
    onPress: () => navigate('MatchDevices'),
  };
  return (
    <Notice
      tone="warning"
      title={`${name} is not reporting`}
      message={`Check its power and its link to the gateway. If it was replaced, ${isOwner ? 'you' : 'the owner'} can give the new one its history and rules.`}
      action={isOwner ? match : undefined}
    />
  );
}
