import type { Site } from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SITE_TYPES } from '../../constants/site-types';
import { MIN_TOUCH, TYPE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRemote } from '../../hooks/useRemote';
import { useSite } from '../../hooks/useSite';
import { useConnection } from '../../store/connection.store';
import { closeSite, openSite, siteListStore } from '../../store/sites.store';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { ChoiceRows } from '../choices/ChoiceRows';
import { Loaded } from '../feedback/Loaded';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function SiteChoices({
  onChoose,
}: {
  onChoose: (site: Site) => void;
}): ReactNode {
  const { siteId } = useSite();
  const sites = useRemote(siteListStore, { query: {} });
  return (
    <Loaded remote={sites}>
      {list => (
        <ChoiceRows
          label="Site"
          value={siteId}
          options={list.map(({ id, name, type, online }) => ({
            value: id,
            label: name,
            icon: SITE_TYPES[type].icon,
            detail: sites.error
              ? SITE_TYPES[type].label
              : `${SITE_TYPES[type].label} · ${online ? 'Online' : 'Offline'}`,
          }))}
          onChange={id => list.filter(site => site.id === id).forEach(onChoose)}
        />
      )}
    </Loaded>
  );
}

/** The screen's title over the site's name, which opens a sheet of all sites. */
export function SiteSwitcher({
  screenTitle,
}: {
  screenTitle: string;
}): ReactNode {
  const { site, isOwner } = useSite();
  const navigation = useAppNavigation();
  // Offline, the Site list may not load, and would leave no way back to this site.
  const isReachable = useConnection(state => state.isReachable);
  const [isOpen, setOpen] = useState(false);
  const closeThen = (next: () => void): void => {
    setOpen(false);
    next();
  };

  return (
    <>
      <Text role="heading" variant="title" numberOfLines={1}>
        {screenTitle}
      </Text>
      <Touchable
        aria-label={`${site.name}, switch site`}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <Text
          variant="label"
          tone="primary"
          numberOfLines={1}
          style={styles.name}
        >
          {site.name}
        </Text>
        <Icon name="chevron-down" size="sm" tone="primary" />
      </Touchable>
      <Sheet isOpen={isOpen} title="Switch site" onClose={() => setOpen(false)}>
        <SiteChoices onChoose={chosen => closeThen(() => openSite(chosen))} />
        <Row align="stretch">
          <Button
            grow
            variant="secondary"
            label="All sites"
            disabled={!isReachable}
            onPress={() => closeThen(closeSite)}
          />
          {isOwner && (
            <Button
              grow
              variant="secondary"
              icon="plus"
              label="Add site"
              onPress={() => closeThen(() => navigation.navigate('Pair'))}
            />
          )}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Reaches up over the title, to be large enough for a thumb.
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: MIN_TOUCH - TYPE.label.lineHeight,
    marginTop: TYPE.label.lineHeight - MIN_TOUCH,
  },
  name: { flexShrink: 1 },
});
