import type { Device, DeviceAction, Rule } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  ControlsNotice,
  Empty,
  Hero,
  IconButton,
  Loaded,
  Notice,
  Screen,
  Section,
  Segmented,
} from '../../components';
import { DEVICE_LOOKS } from '../../constants/device-looks';
import {
  useAppNavigation,
  useControls,
  useNow,
  useRemote,
  useSite,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { devicesStore, rulesStore } from '../../store/devices.store';
import { ACTION_WORDS, describeDevice, explainDevice } from './device-words';
import { DeviceGraph } from './DeviceGraph';
import { DeviceRules } from './DeviceRules';
import { MatchPrompt } from './MatchPrompt';
import { useDeviceSwitch } from './useDeviceSwitch';

const SOCKET_POSITIONS: DeviceAction[] = ['off', 'on'];
const HEAT_PUMP_POSITIONS: DeviceAction[] = ['off', 'normal', 'boost'];

function DeviceState({
  device,
  rules,
}: {
  device: Device;
  rules: Rule[];
}): ReactNode {
  const { format } = useSite();
  const now = useNow();
  const { position, failure, isPending, isDisabled, switchTo } =
    useDeviceSwitch(device);
  const { label, icon } = DEVICE_LOOKS[device.kind];
  const positions =
    device.kind === 'heat_pump' ? HEAT_PUMP_POSITIONS : SOCKET_POSITIONS;
  const why = device.reason
    ? explainDevice(device.reason, rules, format, now)
    : undefined;
  return (
    <>
      <Hero
        icon={icon}
        eyebrow={label}
        title={isPending ? 'Pending…' : describeDevice(device, format)}
        detail={isPending ? 'Waiting for the installation to answer.' : why}
        isStale={!useControls().isUsable || device.isOn === null}
      />
      {failure && <Notice {...failure} />}
      {device.isOn === null && <MatchPrompt name={device.name} />}
      {device.controllable && (
        <Segmented
          label={`Switch ${device.name}`}
          options={positions.map(value => ({
            value,
            label: ACTION_WORDS[value].label,
          }))}
          value={position}
          // "Normal" only ends a boost, so a heat pump that is off must be switched on.
          onChange={next =>
            switchTo(next === 'normal' && !device.isOn ? 'on' : next)
          }
          disabled={isDisabled}
        />
      )}
    </>
  );
}

function DeviceDetail({ device }: { device: Device }): ReactNode {
  const { siteId } = useSite();
  const { navigate } = useAppNavigation();
  const allRules = useRemote(rulesStore, { siteId });
  const rules =
    allRules.data?.filter(({ deviceId }) => deviceId === device.id) ?? [];
  return (
    <>
      <DeviceState device={device} rules={rules} />
      {device.controllable && (
        <Section
          title="Rules"
          action={{
            label: 'Add rule',
            onPress: () => navigate('RuleEditor', { device }),
          }}
        >
          <Loaded remote={allRules}>
            {() => <DeviceRules device={device} rules={rules} />}
          </Loaded>
        </Section>
      )}
      <DeviceGraph deviceId={device.id} />
    </>
  );
}

export function DeviceScreen({ route }: ScreenProps<'Device'>): ReactNode {
  const { siteId } = useSite();
  const { navigate, goBack } = useAppNavigation();
  const devices = useRemote(devicesStore, { siteId });
  const device = devices.data?.find(({ id }) => id === route.params.deviceId);
  return (
    <Screen
      title={device?.name ?? 'Device'}
      updatedAt={devices.updatedAt}
      actions={
        device && (
          <IconButton
            icon="pencil-outline"
            label="Edit device"
            onPress={() => navigate('EditDevice', { device })}
          />
        )
      }
    >
      <ControlsNotice />
      <Loaded remote={devices}>
        {() =>
          device ? (
            <DeviceDetail device={device} />
          ) : (
            <Empty
              icon="power-plug-off-outline"
              title="This device was removed"
              message="What it used is still in History."
              action={{ label: 'Back to devices', onPress: goBack }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
