import type { DeviceKind } from '@noonwatt/core/energy';
import type { IconName } from '../components';

export const DEVICE_LOOKS: Record<
  DeviceKind,
  { label: string; icon: IconName }
> = {
  heat_pump: { label: 'Heat pump', icon: 'heat-pump-outline' },
  socket: { label: 'Smart socket', icon: 'power-socket-eu' },
  appliance_meter: { label: 'Metered appliance', icon: 'gauge' },
};
