import type { ReactNode } from 'react';
import {
  ControlsNotice,
  Empty,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
} from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
import {
  devicesStore,
  discoveredDevicesStore,
} from '../../store/devices.store';
import { MatchPrompt } from './MatchPrompt';

export function AddDeviceScreen(): ReactNode {
  const { siteId, format } = useSite();
  const { navigate } = useAppNavigation();
  const remote = useRemote(discoveredDevicesStore, { siteId });
  const silent = useRemote(devicesStore, { siteId }).data?.find(
    ({ isOn }) => isOn === null,
  );
  return (
    <Screen title="Add device" updatedAt={remote.updatedAt}>
      <ControlsNotice />
      {silent && <MatchPrompt name={silent.name} />}
      <Loaded remote={remote}>
        {found =>
          found.length === 0 ? (
            <Empty
              icon="radar"
              title="No new devices found"
              message="Connect a smart socket, heat pump or appliance meter to your gateway. It appears here within seconds."
            />
          ) : (
            <RowGroup
              label="Found by your gateway"
              footnote="Not sure which is which? Switch one on and watch its power."
            >
              {found.map(({ id, key, powerW, todayWh }) => (
                <ListRow
                  key={id}
                  icon="access-point"
                  title={key}
                  detail={
                    todayWh === null
                      ? undefined
                      : `${format.energy(todayWh)} today`
                  }
                  value={format.power(powerW)}
                  onPress={() =>
                    navigate('NameDevice', { deviceId: id, reportedAs: key })
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
