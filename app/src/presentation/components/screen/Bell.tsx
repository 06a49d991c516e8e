import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRemote } from '../../hooks/useRemote';
import { themedStyles } from '../../hooks/useTheme';
import { notificationsStore } from '../../store/notifications.store';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const LARGEST_COUNT = 9;

export function Bell(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data = [] } = useRemote(notificationsStore, {});
  const unread = data.filter(({ read }) => !read).length;
  return (
    <IconButton
      icon="bell-outline"
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unread > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" tone="inverse" allowFontScaling={false}>
            {unread > LARGEST_COUNT ? `${LARGEST_COUNT}+` : unread}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: CORNER.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
}));
