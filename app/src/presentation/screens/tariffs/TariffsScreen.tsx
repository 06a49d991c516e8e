import type { ReactNode } from 'react';
import { Button, Card, Empty, Loaded, Screen } from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
import { tariffsStore } from '../../store/tariffs.store';
import { CurrencyPicker } from './CurrencyPicker';
import { TariffCard } from './TariffCard';

export function TariffsScreen(): ReactNode {
  const { siteId } = useSite();
  const { navigate } = useAppNavigation();
  const tariffs = useRemote(tariffsStore, { siteId });
  const add = { label: 'Add a tariff', onPress: () => navigate('TariffForm') };

  return (
    <Screen
      title="Tariffs"
      updatedAt={tariffs.updatedAt}
      footer={tariffs.data?.length ? <Button icon="plus" {...add} /> : null}
    >
      <Loaded remote={tariffs}>
        {list =>
          list.length === 0 ? (
            <Empty
              icon="cash-plus"
              title="No tariff yet"
              message="Enter what you pay for power to see costs and savings, and to charge when it is cheap."
              action={add}
            />
          ) : (
            list
              .map((tariff, index) => (
                <TariffCard
                  key={tariff.id}
                  tariff={tariff}
                  previous={list[index - 1]}
                  next={list[index + 1]}
                />
              ))
              .reverse()
          )
        }
      </Loaded>
      <Card>
        <CurrencyPicker />
      </Card>
    </Screen>
  );
}
