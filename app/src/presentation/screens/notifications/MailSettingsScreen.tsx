import type { NotificationSettings } from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import {
  type IconName,
  Loaded,
  RowGroup,
  Screen,
  ToggleRow,
} from '../../components';
import { useAction, useRemote, useUser } from '../../hooks';
import {
  changeMailSettings,
  mailSettingsStore,
} from '../../store/notifications.store';

interface Topic {
  name: keyof NotificationSettings;
  icon: IconName;
  title: string;
  detail?: string;
}

const TOPICS: Topic[] = [
  {
    name: 'connection',
    icon: 'lan-disconnect',
    title: 'Installation offline',
    detail: 'After 15 minutes, and when it is back',
  },
  {
    name: 'chargingDone',
    icon: 'car-electric-outline',
    title: 'Charging done',
  },
  {
    name: 'chargingAtRisk',
    icon: 'clock-alert-outline',
    title: 'Charging at risk',
    detail: 'A target may be missed, or the car is not plugged in',
  },
  {
    name: 'chargerFault',
    icon: 'alert-circle-outline',
    title: 'Charger fault',
  },
  { name: 'ticketAnswered', icon: 'lifebuoy', title: 'Ticket answered' },
];

function TopicRow({
  name,
  isOn,
  ...row
}: Topic & { isOn: boolean }): ReactNode {
  const [wanted, setWanted] = useState(isOn);
  const change = useAction((next: boolean) => {
    setWanted(next);
    return changeMailSettings({ [name]: next });
  });
  return (
    <ToggleRow
      {...row}
      isOn={change.isPending ? wanted : isOn}
      onChange={change.run}
    />
  );
}

export function MailSettingsScreen(): ReactNode {
  const settings = useRemote(mailSettingsStore, {});
  const email = useUser()?.email;
  return (
    <Screen title="Notification settings" updatedAt={settings.updatedAt}>
      <Loaded remote={settings}>
        {chosen => (
          <RowGroup
            label="E-mail me"
            footnote={`Sent to ${email}, for all your sites. The bell shows everything either way.`}
          >
            {TOPICS.map(topic => (
              <TopicRow key={topic.name} {...topic} isOn={chosen[topic.name]} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Screen>
  );
}
