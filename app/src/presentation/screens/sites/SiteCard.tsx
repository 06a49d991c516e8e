import type { SiteListItem } from '@noonwatt/core/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  Card,
  Column,
  Icon,
  IconBadge,
  Pill,
  Row,
  Text,
} from '../../components';
import { SITE_TYPES } from '../../constants/site-types';
import { useFormats, useNow, useTheme } from '../../hooks';
import { openSite } from '../../store/sites.store';

function GridLine({ site }: { site: SiteListItem }): ReactNode {
  const format = useFormats(site);
  const { flows } = useTheme();
  const now = useNow();
  const { gridW, online, lastSeenAt } = site;

  if (gridW === null) {
    return (
      <Text tone="muted">
        {online || !lastSeenAt
          ? 'No reading yet'
          : `Last heard ${format.ago(lastSeenAt, now)}`}
      </Text>
    );
  }
  const isExport = gridW < 0;
  return (
    <Row>
      <Icon
        name="transmission-tower"
        color={isExport ? flows.export : flows.import}
      />
      <Text variant="title">{format.power(Math.abs(gridW))}</Text>
      <Text tone="muted">{isExport ? 'to the grid' : 'from the grid'}</Text>
    </Row>
  );
}

export function SiteCard({
  site,
  children,
}: PropsWithChildren<{ site: SiteListItem }>): ReactNode {
  const { icon, label } = SITE_TYPES[site.type];
  return (
    <Card onPress={() => openSite(site)}>
      <Row gap="gutter">
        <IconBadge icon={icon} />
        <Column gap="none" grow>
          <Text variant="heading">{site.name}</Text>
          <Text variant="detail" tone="muted">
            {site.role === 'owner' ? label : `${label} · Member`}
          </Text>
        </Column>
        <Pill
          label={site.online ? 'Online' : 'Offline'}
          tone={site.online ? 'good' : 'warning'}
        />
      </Row>
      <GridLine site={site} />
      {children}
    </Card>
  );
}
