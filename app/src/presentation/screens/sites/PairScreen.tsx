import type { ReactNode } from 'react';
import {
  Card,
  Form,
  Hero,
  Loaded,
  Screen,
  showBanner,
  SubmitButton,
} from '../../components';
import { useAppNavigation, useRemote } from '../../hooks';
import {
  type PairingForm,
  pairingFormSchema,
  pairSite,
  postcodeCountriesStore,
} from '../../store/site-form.store';
import { openNewSite } from '../../store/sites.store';
import { mayCloseForms } from '../../store/unsaved-forms';
import { Invitations } from '../members/Invitations';
import { HelpAndAccount } from './HelpAndAccount';
import { LOCATION_REFUSALS, LocationFields } from './form/LocationFields';
import {
  PAIRING_CODE_REFUSALS,
  PairingCodeField,
} from '../gateway/PairingCodeField';
import { USUAL_PANELS, withPanels } from './form/panels';
import { NameFields, PanelFields } from './form/SiteFields';

const HEADER = { title: 'Pair installation', actions: <HelpAndAccount /> };

export function PairScreen(): ReactNode {
  const navigation = useAppNavigation();
  const countries = useRemote(postcodeCountriesStore, {});

  async function pair(form: PairingForm): Promise<void> {
    const site = await pairSite(form);
    if (await mayCloseForms()) return openNewSite(site);
    showBanner({ tone: 'good', title: `${site.name} is paired` });
    navigation.goBack();
  }

  if (!countries.data) {
    return (
      <Screen {...HEADER}>
        <Loaded remote={countries} />
      </Screen>
    );
  }
  return (
    <Form
      schema={pairingFormSchema}
      initialValues={{
        ...USUAL_PANELS,
        type: 'home',
        hasNoPanels: false,
        locateBy: countries.data.length > 0 ? 'postcode' : 'coordinates',
      }}
      prepare={withPanels}
      onSubmit={pair}
      refusalFields={{ ...PAIRING_CODE_REFUSALS, ...LOCATION_REFUSALS }}
    >
      <Screen {...HEADER} footer={<SubmitButton label="Pair" />}>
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
