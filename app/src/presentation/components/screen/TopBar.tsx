import { useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { themedStyles } from '../../hooks/useTheme';
import { SiteContext } from '../../providers/SiteContext';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Bell } from './Bell';
import { SiteSwitcher } from './SiteSwitcher';

export interface TopBarProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

/** A tab's first screen has the site switcher and the bell; others a way back. */
export function TopBar({ title, actions }: TopBarProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const site = useContext(SiteContext);
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const paddingTop = useSafeAreaInsets().top;
  const isTabRoot = isFirst && site !== null;

  return (
    <View style={[styles.bar, { paddingTop }]}>
      <Row gap="none" style={styles.content}>
        {!isFirst && (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={navigation.goBack}
          />
        )}
        <Column
          gap="none"
          grow
          style={isFirst ? styles.firstTitle : styles.title}
        >
          {isTabRoot ? (
            <SiteSwitcher screenTitle={title} />
          ) : (
            <Text
              role="heading"
              variant={isFirst ? 'title' : 'heading'}
              numberOfLines={2}
            >
              {title}
            </Text>
          )}
        </Column>
        {actions}
        {isTabRoot && <Bell />}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { minHeight: 58, padding: SPACE.xs },
  title: { marginHorizontal: SPACE.xs },
  firstTitle: { marginLeft: GUTTER },
}));
