import { batterySizeSchema } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Card,
  Form,
  Loaded,
  NumberField,
  Screen,
  SubmitButton,
  Text,
} from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
import { batteryStore, updateBattery } from '../../store/battery.store';

const TITLE = 'Battery size';

export function BatterySizeScreen(): ReactNode {
  const { siteId } = useSite();
  const navigation = useAppNavigation();
  const battery = useRemote(batteryStore, { siteId });
  if (!battery.data) {
    return (
      <Screen title={TITLE}>
        <Loaded remote={battery} />
      </Screen>
    );
  }

  const { capacityKwh, maxPowerW } = battery.data;
  return (
    <Form
      schema={batterySizeSchema}
      initialValues={{ capacityKwh, maxPowerW }}
      onSubmit={async size => {
        await updateBattery(siteId, size);
        navigation.goBack();
      }}
    >
      <Screen
        title={TITLE}
        canRefresh={false}
        footer={<SubmitButton label="Save size" />}
      >
        <Text tone="muted">
          Both figures are on the battery's label or data sheet.
        </Text>
        <Card>
          <NumberField
            name="capacityKwh"
            label="Capacity"
            unit="kWh"
            hint="The usable energy from empty to full"
          />
          <NumberField
            name="maxPowerW"
            label="Maximum power"
            unit="kW"
            scale={1000}
            hint="How fast it can charge and discharge"
          />
        </Card>
      </Screen>
    </Form>
  );
}
