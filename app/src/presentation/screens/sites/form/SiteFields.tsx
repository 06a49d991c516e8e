import type { ReactNode } from 'react';
import {
  Card,
  ChoiceField,
  Column,
  NumberField,
  Row,
  Section,
  TextField,
  ToggleField,
  useFormField,
} from '../../../components';
import { SITE_TYPES } from '../../../constants/site-types';
import { compassPointOf } from './panels';

export function NameFields(): ReactNode {
  return (
    <Section title="Site">
      <Card>
        <TextField
          name="name"
          label="Site name"
          placeholder="For example, Our house"
          autoCapitalize="words"
        />
        <ChoiceField
          name="type"
          label="Site type"
          options={Object.values(SITE_TYPES)}
        />
      </Card>
    </Section>
  );
}

export function PanelFields(): ReactNode {
  const hasNoPanels = useFormField<boolean>('hasNoPanels').value;
  const facing = compassPointOf(useFormField('azimuth').value);
  return (
    <Section title="Solar panels">
      <Card>
        <ToggleField name="hasNoPanels" label="No solar panels" />
        {!hasNoPanels && (
          <>
            <NumberField
              name="pvKwp"
              label="Solar capacity"
              unit="kWp"
              hint="On your installer's invoice. Ten panels are about 4 kWp."
            />
            <Row gap="gutter" align="flex-start">
              <Column grow>
                <NumberField
                  name="tilt"
                  label="Tilt"
                  unit="°"
                  hint="0 is flat. Most roofs are near 35."
                />
              </Column>
              <Column grow>
                <NumberField
                  name="azimuth"
                  label="Azimuth"
                  unit="°"
                  hint={`${facing ? `Facing ${facing}. ` : ''}East is 90, west 270.`}
                />
              </Column>
            </Row>
          </>
        )}
      </Card>
    </Section>
  );
}
