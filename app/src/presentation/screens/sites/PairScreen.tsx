import { ApiError } from '@noonwatt/core/contract';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import {
  Card,
  Form,
  Hero,
  Loaded,
  Screen,
  SubmitButton,
} from '../../components';
import { useRemote } from '../../hooks';
import {
  type PairingForm,
  pairingFormSchema,
  pairSite,
  postcodeCountriesStore,
} from '../../store/pairing.store';
import { Invitations } from '../members/Invitations';
import { HelpAndAccount } from './HelpAndAccount';
import { LocationFields } from './LocationFields';
import { PAIRING_CODE_REFUSALS, PairingCodeField } from './PairingCodeField';
import { USUAL_PANELS, withPanels } from './panels';
import { NameFields, PanelFields } from './SiteFields';

const HEADER = { title: 'Pair installation', actions: <HelpAndAccount /> };

export function PairScreen(): ReactNode {
  const countries = useRemote(postcodeCountriesStore, {});
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  async function pair(form: PairingForm): Promise<void> {
    try {
      await pairSite(form);
    } catch (error) {
      const isAboutCode =
        error instanceof ApiError && error.code in PAIRING_CODE_REFUSALS;
      if (isAboutCode) scrollRef.current?.scrollTo({ y: 0 });
      throw error;
    }
  }

  if (!countries.data) {
    return (
      <Screen {...HEADER}>
        <Loaded remote={countries} />
      </Screen>
    );
  }
  const [first, ...others] = countries.data;
  return (
    <Form
      schema={pairingFormSchema}
      initialValues={{
        ...USUAL_PANELS,
        type: 'home',
        hasNoPanels: false,
        locateBy: first ? 'postcode' : 'coordinates',
        country: others.length === 0 ? first?.code : undefined,
      }}
      prepare={withPanels}
      onSubmit={pair}
      refusalFields={{ ...PAIRING_CODE_REFUSALS, postcode_unknown: 'postcode' }}
    >
      <Screen
        {...HEADER}
        scrollRef={scrollRef}
        footer={<SubmitButton label="Pair" />}
      >
        <Invitations />
        <Hero
          title="Connect your gateway"
          detail="Check that it is switched on and online. Your site is live within a minute."
        />
        <Card>
          <PairingCodeField />
        </Card>
        <NameFields />
        <LocationFields countries={countries.data} />
        <PanelFields />
      </Screen>
    </Form>
  );
}
