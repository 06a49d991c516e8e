import type { ReplyOf } from '@noonwatt/core/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useField, useForm } from 'react-final-form';
import {
  Button,
  Card,
  ChoiceField,
  Column,
  NumberField,
  Row,
  Section,
  showBanner,
  Text,
  TextField,
  useFormField,
} from '../../../components';
import { useAction } from '../../../hooks';
import { services } from '../../../store';

type Countries = ReplyOf<'listPostcodeCountries'>;

interface Props extends PropsWithChildren {
  /** Those whose postcodes the server knows. */
  countries?: Countries;
}

/** For the form's `refusalFields`. */
export const LOCATION_REFUSALS = { postcode_unknown: 'postcode' };

const WAYS = [
  { value: 'postcode', label: 'Postcode' },
  { value: 'coordinates', label: 'Coordinates' },
];
/** About 100 m, which is all that the sun's position needs. */
const COORDINATE_DECIMALS = 3;

function LocateButton(): ReactNode {
  const form = useForm();
  const locate = useAction(async () => {
    const here = await services()
      .locator.locate()
      .catch(() => null);
    if (!here) {
      showBanner({
        tone: 'bad',
        title: 'Your location was not found',
        message: 'Allow Noonwatt to use it, or enter it yourself.',
      });
      return;
    }
    form.batch(() => {
      form.change('locateBy', 'coordinates');
      form.change('lat', Number(here.lat.toFixed(COORDINATE_DECIMALS)));
      form.change('lon', Number(here.lon.toFixed(COORDINATE_DECIMALS)));
    });
  });
  return (
    <Button
      variant="secondary"
      icon="crosshairs-gps"
      label="Use my location"
      onPress={locate.run}
      isPending={locate.isPending}
    />
  );
}

function PostcodeFields({ countries }: { countries: Countries }): ReactNode {
  // Where there is only one country, it is chosen already.
  useField('country', {
    initialValue: countries.length === 1 ? countries[0]?.code : undefined,
  });
  return (
    <>
      <ChoiceField
        name="country"
        label="Country"
        options={countries.map(({ code, name }) => ({
          value: code,
          label: name,
        }))}
      />
      <TextField
        name="postcode"
        label="Postcode"
        autoComplete="postal-code"
        autoCapitalize="characters"
      />
    </>
  );
}

export function LocationFields({ countries = [], children }: Props): ReactNode {
  const locateBy = useFormField<string>('locateBy').value;
  return (
    <Section title="Location">
      <Card>
        <Text variant="detail" tone="muted">
          For the time zone and the solar forecast.
        </Text>
        {countries.length > 0 && (
          <ChoiceField
            name="locateBy"
            label="Find by"
            as="segmented"
            options={WAYS}
          />
        )}
        {locateBy === 'postcode' ? (
          <PostcodeFields countries={countries} />
        ) : (
          <Row gap="gutter" align="flex-start">
            <Column grow>
              <NumberField name="lat" label="Latitude" unit="°" isSigned />
            </Column>
            <Column grow>
              <NumberField name="lon" label="Longitude" unit="°" isSigned />
            </Column>
          </Row>
        )}
        <LocateButton />
        {children}
      </Card>
    </Section>
  );
}
