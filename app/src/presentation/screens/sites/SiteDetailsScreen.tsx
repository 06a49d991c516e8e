import { siteDetailsSchema } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Form,
  Screen,
  showBanner,
  SubmitButton,
  TextField,
} from '../../components';
import { useAppNavigation, useSite } from '../../hooks';
import { updateSite } from '../../store';
import { LocationFields } from './LocationFields';
import { withPanels } from './panels';
import { NameFields, PanelFields } from './SiteFields';

const detailsSchema = siteDetailsSchema.omit({ currency: true });

export function SiteDetailsScreen(): ReactNode {
  const { site, siteId } = useSite();
  const navigation = useAppNavigation();
  return (
    <Form
      schema={detailsSchema}
      initialValues={{ ...site, hasNoPanels: site.pvKwp === 0 }}
      prepare={withPanels}
      onSubmit={async ({ timezone, ...details }) => {
        // A zone that is left out follows from the location.
        const body =
          timezone === site.timezone ? details : { ...details, timezone };
        await updateSite({ siteId, body });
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
        <LocationFields>
          <TextField
            name="timezone"
            label="Time zone"
            hint="Follows the location, unless you change it here."
            autoCapitalize="none"
            autoCorrect={false}
          />
        </LocationFields>
        <PanelFields />
      </Screen>
    </Form>
  );
}
