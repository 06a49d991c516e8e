import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH, TYPE } from '../../constants/theme';
import { useSite } from '../../hooks/useSite';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SiteSheet } from './SiteSheet';

/** The screen's title over the site's name, which opens a sheet of all sites. */
export function SiteSwitcher({
  screenTitle,
}: {
  screenTitle: string;
}): ReactNode {
  const { site } = useSite();
  const [isOpen, setOpen] = useState(false);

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
      <SiteSheet isOpen={isOpen} onClose={() => setOpen(false)} />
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
