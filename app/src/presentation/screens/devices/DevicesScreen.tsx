import type { Device } from '@noonwatt/core/contract';
import { DEVICE_KINDS } from '@noonwatt/core/energy';
import { countOf } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import {
  ControlsNotice,
  Empty,
  Hero,
  ListRow,
  Loaded,
  type Offer,
  RowGroup,
  Screen,
  Section,
  Toggle,
} from '../../components';
import { DEVICE_LOOKS } from '../../constants/device-looks';
import { useAppNavigation, useControls, useRemote, useSite } from '../../hooks';
import {
  devicesStore,
  discoveredDevicesStore,
} from '../../store/devices.store';
import { describeDevice, summariseDevices } from './device-words';
import { useDeviceSwitch } from './useDeviceSwitch';

function DeviceRow({ device }: { device: Device }): ReactNode {
  const { format } = useSite();
  const { navigate } = useAppNavigation();
  const { position, isPending, isDisabled, switchTo } = useDeviceSwitch(device);
  const state = isPending ? 'Pending…' : describeDevice(device, format);
  return (
    <ListRow
      icon={DEVICE_LOOKS[device.kind].icon}
      tone={device.isOn && device.powerW ? 'good' : 'neutral'}
      title={device.name}
      detail={
        device.todayWh === null
          ? state
          : `${state}\n${format.energy(device.todayWh)} today`
      }
      onPress={() => navigate('Device', { deviceId: device.id })}
      control={
        device.controllable && (
          <Toggle
            label={`Switch ${device.name}`}
            isOn={position !== null && position !== 'off'}
            disabled={isDisabled}
            onChange={isOn => switchTo(isOn ? 'on' : 'off')}
          />
        )
      }
    />
  );
}

function DeviceList({
  devices,
  add,
}: {
  devices: Device[];
  add: Offer;
}): ReactNode {
  const { format } = useSite();
  const kinds = DEVICE_KINDS.filter(kind =>
    devices.some(device => device.kind === kind),
  );
  return (
    <>
      <Hero
        icon="power-plug-outline"
        {...summariseDevices(devices, format)}
        isStale={!useControls().isUsable}
      />
      <Section title="Your devices" action={add}>
        {kinds.map(kind => (
          <RowGroup key={kind} label={`${DEVICE_LOOKS[kind].label}s`}>
            {devices
              .filter(device => device.kind === kind)
              .map(device => (
                <DeviceRow key={device.id} device={device} />
              ))}
          </RowGroup>
        ))}
      </Section>
    </>
  );
}

function NoDevices({ add }: { add: Offer }): ReactNode {
  const { siteId } = useSite();
  const found = useRemote(discoveredDevicesStore, { siteId }).data ?? [];
  const news =
    found.length > 0
      ? ` Your gateway has found ${countOf(found.length, 'device')}.`
      : '';
  return (
    <Empty
      icon="power-plug-outline"
      title="No devices yet"
      message={`See what each appliance uses, and run sockets and heat pumps on sun or cheap power.${news}`}
      action={add}
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { siteId } = useSite();
  const { navigate } = useAppNavigation();
  const remote = useRemote(devicesStore, { siteId });
  const add = { label: 'Add device', onPress: () => navigate('AddDevice') };
  return (
    <Screen title="Devices" updatedAt={remote.updatedAt}>
      <ControlsNotice />
      <Loaded remote={remote}>
        {devices =>
          devices.length === 0 ? (
            <NoDevices add={add} />
          ) : (
            <DeviceList devices={devices} add={add} />
          )
        }
      </Loaded>
    </Screen>
  );
}
