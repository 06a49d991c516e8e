import type { ReactNode } from 'react';
import { Notice } from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
import { tariffsStore } from '../../store/tariffs.store';
import { AddTariffPrompt } from './AddTariffPrompt';

/** Stands where prices are missing, which they can be with a tariff too. */
export function NoPricesNotice({ toSee }: { toSee: string }): ReactNode {
  const { siteId, isOwner } = useSite();
  const { navigate } = useAppNavigation();
  const tariffs = useRemote(tariffsStore, { siteId }).data;
  if (!tariffs) return null;
  if (tariffs.length === 0) return <AddTariffPrompt toSee={toSee} />;

  const review = {
    label: 'Review tariffs',
    onPress: () => navigate('Tariffs'),
  };
  return (
    <Notice
      icon="cash-remove"
      title="No prices for this time"
      message="No tariff covers it, or the market's prices have not arrived."
      action={isOwner ? review : undefined}
    />
  );
}
