import {
  type Tariff,
  type TariffTerms,
  tariffTermsSchema,
} from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Card,
  Form,
  Loaded,
  Notice,
  Screen,
  showBanner,
  SubmitButton,
} from '../../../components';
import { useToday } from '../../../components/calendar';
import { useAppNavigation, useRemote, useSite } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/params';
import { saveTariff, tariffsStore } from '../../../store/tariffs.store';
import { CurrencyPicker } from '../CurrencyPicker';
import {
  termsFrom,
  valuesForAdding,
  valuesForEditing,
} from './tariff-form-values';
import { TariffFields } from './TariffFields';

interface Props {
  title: string;
  tariffs: Tariff[];
  tariffId: string | undefined;
}

function TariffForm({ title, tariffs, tariffId }: Props): ReactNode {
  const { siteId } = useSite();
  const navigation = useAppNavigation();
  const today = useToday();
  const edited = tariffs.find(tariff => tariff.id === tariffId);

  async function save(terms: TariffTerms): Promise<void> {
    await saveTariff(siteId, terms, tariffId);
    showBanner({ tone: 'good', title: 'Tariff saved' });
    navigation.goBack();
  }

  return (
    <Form
      schema={tariffTermsSchema}
      initialValues={
        edited
          ? valuesForEditing(edited, today)
          : valuesForAdding(tariffs.at(-1), today)
      }
      prepare={termsFrom}
      onSubmit={save}
    >
      {values => (
        <Screen
          title={title}
          canRefresh={false}
          footer={<SubmitButton label="Save tariff" />}
        >
          {edited && (
            <Notice message="A change here reprices every day that this tariff covers. For new prices from a later day, add a tariff instead." />
          )}
          {tariffs.length === 0 && (
            <Card>
              <CurrencyPicker />
            </Card>
          )}
          <TariffFields values={values} />
        </Screen>
      )}
    </Form>
  );
}

export function TariffFormScreen({
  route,
}: ScreenProps<'TariffForm'>): ReactNode {
  const { siteId } = useSite();
  const tariffs = useRemote(tariffsStore, { siteId });
  const tariffId = route.params?.tariffId;
  const title = tariffId ? 'Edit tariff' : 'New tariff';
  return tariffs.data ? (
    <TariffForm title={title} tariffs={tariffs.data} tariffId={tariffId} />
  ) : (
    <Screen title={title}>
      <Loaded remote={tariffs} />
    </Screen>
  );
}
