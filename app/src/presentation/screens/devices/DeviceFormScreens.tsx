import {
  type DeviceDetails,
  deviceDetailsSchema,
} from '@noonwatt/core/contract';
import { DEVICE_KINDS } from '@noonwatt/core/energy';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  Button,
  Card,
  ChoiceField,
  Form,
  Screen,
  SubmitButton,
  Text,
  TextField,
} from '../../components';
import { DEVICE_LOOKS } from '../../constants/device-looks';
import { useAction, useAppNavigation, useSite } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import {
  addDevice,
  removeDevice,
  updateDevice,
} from '../../store/devices.store';

const KINDS = DEVICE_KINDS.map(value => ({
  value,
  label: DEVICE_LOOKS[value].label,
}));

interface Props extends PropsWithChildren {
  title: string;
  submitLabel: string;
  details: Partial<DeviceDetails>;
  asksBeforeLeaving?: boolean;
  onSubmit: (details: DeviceDetails) => Promise<void>;
}

function DeviceForm({
  title,
  submitLabel,
  details,
  children,
  ...form
}: Props): ReactNode {
  return (
    <Form
      schema={deviceDetailsSchema}
      initialValues={details}
      refusalFields={{ name_taken: 'name', rules_in_the_way: 'kind' }}
      {...form}
    >
      <Screen
        title={title}
        canRefresh={false}
        footer={<SubmitButton label={submitLabel} />}
      >
        <Card>
          <TextField name="name" label="Name" placeholder="Such as Boiler" />
          <ChoiceField
            name="kind"
            label="Kind"
            options={KINDS}
            hint="A metered appliance is measured, and never switched"
          />
        </Card>
        {children}
      </Screen>
    </Form>
  );
}

export function NameDeviceScreen({
  route,
}: ScreenProps<'NameDevice'>): ReactNode {
  const { deviceId, reportedAs } = route.params;
  const { siteId } = useSite();
  const navigation = useAppNavigation();
  return (
    <DeviceForm
      title="Name the device"
      submitLabel="Add device"
      details={{}}
      onSubmit={async details => {
        await addDevice({ siteId, body: { id: deviceId, ...details } });
        navigation.popTo('Devices');
      }}
    >
      <Text variant="detail" tone="muted">
        Your gateway calls it “{reportedAs}”. What it has measured so far comes
        with it.
      </Text>
    </DeviceForm>
  );
}

export function EditDeviceScreen({
  route,
}: ScreenProps<'EditDevice'>): ReactNode {
  const { id: deviceId, name, kind } = route.params.device;
  const { siteId } = useSite();
  const navigation = useAppNavigation();
  const remove = useAction(
    async () => {
      await removeDevice({ siteId, deviceId });
      navigation.popTo('Devices');
    },
    {
      confirm: {
        title: `Remove ${name}?`,
        message:
          'Its rules are deleted. Its history stays, and you can add it again.',
        confirmLabel: 'Remove',
      },
      success: `${name} removed`,
    },
  );
  return (
    <DeviceForm
      title="Edit device"
      submitLabel="Save"
      details={{ name, kind }}
      asksBeforeLeaving={!remove.isPending}
      onSubmit={async body => {
        await updateDevice({ siteId, deviceId, body });
        navigation.goBack();
      }}
    >
      <Button
        label="Remove device"
        icon="trash-can-outline"
        variant="plainDanger"
        onPress={remove.run}
        isPending={remove.isPending}
      />
    </DeviceForm>
  );
}
