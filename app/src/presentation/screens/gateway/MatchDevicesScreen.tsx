import type { ReportedDevice, SilentDevice } from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Card,
  CardHeader,
  Empty,
  FieldFrame,
  Loaded,
  Notice,
  Screen,
  Select,
} from '../../components';
import { DEVICE_LOOKS } from '../../constants/device-looks';
import { useAction, useAppNavigation, useRemote, useSite } from '../../hooks';
import { discoveredDevicesStore } from '../../store/devices.store';
import { carryOnDevice, silentDevicesStore } from '../../store/gateway.store';

interface MatchProps {
  device: SilentDevice;
  reported: ReportedDevice[];
}

function MatchCard({ device, reported }: MatchProps): ReactNode {
  const { siteId, format } = useSite();
  const { id: deviceId, name, lastKey } = device;
  const [pickedId, setPickedId] = useState<string>();
  const successor =
    reported.find(({ id }) => id === pickedId) ??
    reported.find(({ key }) => key === lastKey);
  const carryOn = useAction(
    (successorId: string) =>
      carryOnDevice({ siteId, deviceId, body: { successorId } }),
    {
      confirm: {
        title: `Is “${successor?.key}” your ${name}?`,
        message:
          'It takes over the name, history and rules. This cannot be undone.',
        confirmLabel: 'Yes, match',
        isDestructive: false,
      },
      success: `${name} is matched`,
    },
  );

  return (
    <Card role="group" aria-label={name}>
      <CardHeader
        icon={DEVICE_LOOKS[device.kind].icon}
        title={name}
        detail={
          lastKey ? `Was reported as “${lastKey}”` : 'From an imported file'
        }
      />
      {reported.length > 0 && (
        <FieldFrame label="Now reported as">
          <Select
            label={`${name} is now reported as`}
            options={reported.map(({ id, key, powerW }) => ({
              value: id,
              label: `${key} · ${format.power(powerW)}`,
            }))}
            value={successor?.id}
            onChange={setPickedId}
          />
        </FieldFrame>
      )}
      {successor && (
        <Button
          variant="secondary"
          icon="link-variant"
          label={`Match ${name}`}
          onPress={() => carryOn.run(successor.id)}
          isPending={carryOn.isPending}
        />
      )}
    </Card>
  );
}

export function MatchDevicesScreen(): ReactNode {
  const { siteId } = useSite();
  const navigation = useAppNavigation();
  const silent = useRemote(silentDevicesStore, { siteId });
  const reported = useRemote(discoveredDevicesStore, { siteId }).data ?? [];

  return (
    <Screen
      title="Match devices"
      updatedAt={silent.updatedAt}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <Loaded remote={silent}>
        {devices =>
          devices.length === 0 ? (
            <Empty
              icon="check"
              tone="good"
              title="Every device is matched"
              message="Each one keeps its name, history and rules."
            />
          ) : (
            <>
              {reported.length > 0 ? (
                <Notice message="Say which device is which, and it keeps its name, history and rules. Not sure? Switch one on and watch its power." />
              ) : (
                <Notice
                  tone="neutral"
                  title="Your gateway reports no new devices"
                  message="Connect them to it and they appear here. The history of the ones below stays either way."
                />
              )}
              {devices.map(device => (
                <MatchCard
                  key={device.id}
                  device={device}
                  reported={reported}
                />
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
