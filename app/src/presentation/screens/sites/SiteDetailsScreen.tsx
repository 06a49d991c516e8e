import type { ReactNode } from 'react';
import { Form, Screen, showBanner, SubmitButton } from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
import {
  postcodeCountriesStore,
  saveSiteDetails,
  siteFormSchema,
} from '../../store/site-form.store';
import { LOCATION_REFUSALS, LocationFields } from './form/LocationFields';
import { withPanels } from './form/panels';
import { NameFields, PanelFields } from './form/SiteFields';
import { TimeZoneField } from './form/TimeZoneField';

export function SiteDetailsScreen(): ReactNode {
  const { site } = useSite();
  const navigation = useAppNavigation();
  const countries = useRemote(postcodeCountriesStore, {}).data;
  return (
    <Form
      schema={siteFormSchema}
      initialValues={{
        ...site,
        locateBy: 'coordinates',
        hasNoPanels: site.pvKwp === 0,
      }}
      prepare={withPanels}
      refusalFields={LOCATION_REFUSALS}
      onSubmit={async form => {
        await saveSiteDetails(site, form);
        showBanner({ tone: 'good', title: 'Site details saved' });
        navigation.goBack();
      }}
    >
      <Screen
        title="Site details"
        canRefresh={false}
        footer={<SubmitButton label="Save" />}
      >
        <NameFields />
        <LocationFields countries={countries}>
          <TimeZoneField saved={site.timezone} />
        </LocationFields>
        <PanelFields />
      </Screen>
    </Form>
  );
}
