import type { SiteListItem } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  CardHeader,
  Column,
  Icon,
  Pill,
  Row,
  Text,
} from '../../../components';
import { SITE_TYPES } from '../../../constants/site-types';
import { GUTTER } from '../../../constants/theme';
import { themedStyles, useFormats, useNow, useTheme } from '../../../hooks';
import { openSite } from '../../../store/sites.store';

interface Props {
  site: SiteListItem;
  /** When the list was fetched, if it is no longer current. */
  staleSince?: Instant;
}

function GridPower({ site, staleSince }: Props): ReactNode {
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
  const flow = gridW < 0 ? 'export' : 'import';
  return (
    <Row>
      <Icon
        name="transmission-tower"
        color={staleSince ? undefined : flows[flow]}
      />
      <Row grow wrap gap="xs" align="baseline">
        <Text variant="title" tone={staleSince ? 'muted' : 'text'}>
          {format.power(Math.abs(gridW))}
        </Text>
        <Text variant="detail" tone="muted">
          {flow === 'export' ? 'to the grid' : 'from the grid'}
        </Text>
      </Row>
    </Row>
  );
}

function OnlineState({ site, staleSince }: Props): ReactNode {
  const format = useFormats(site);
  const now = useNow();
  if (staleSince) {
    const day = format.day(staleSince, now);
    return (
      <Pill
        label={`As of ${day === 'today' ? format.time(staleSince) : day}`}
      />
    );
  }
  return site.online ? (
    <Pill label="Online" tone="good" />
  ) : (
    <Pill label="Offline" tone="warning" />
  );
}

export function SiteCard(props: Props): ReactNode {
  const styles = useStyles();
  const { site } = props;
  const { icon, label } = SITE_TYPES[site.type];
  return (
    <Card onPress={() => openSite(site)}>
      <CardHeader
        icon={icon}
        title={site.name}
        detail={site.role === 'owner' ? label : `${label} · Member`}
        trailing={<Icon name="chevron-right" />}
      />
      <Row style={styles.now}>
        <Column grow>
          <GridPower {...props} />
        </Column>
        <OnlineState {...props} />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  now: {
    paddingTop: GUTTER,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
