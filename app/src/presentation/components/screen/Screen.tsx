import type { Instant } from '@noonwatt/core/time';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { GUTTER, SPACE } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import { refreshVisible } from '../../hooks/useRemote';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { OfflineStrip } from './OfflineStrip';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends PropsWithChildren, TopBarProps {
  /** When the screen's data was fetched, for the offline banner. */
  updatedAt?: Instant;
  /** Pulling down asks again for all that the screen shows. Forms turn it off. */
  canRefresh?: boolean;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The header, the offline banner and a scrolling column of cards. */
export function Screen({
  updatedAt,
  canRefresh = true,
  footer,
  scrollRef,
  children,
  ...topBar
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const refresh = useAction(refreshVisible);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TopBar {...topBar} />
      <OfflineStrip updatedAt={updatedAt} />
      <View style={[styles.page, { paddingBottom }]}>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          refreshControl={
            canRefresh ? (
              <RefreshControl
                refreshing={refresh.isPending}
                onRefresh={() => void refresh.run()}
                tintColor={colors.muted}
                colors={[colors.primary]}
              />
            ) : undefined
          }
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    padding: SPACE.md,
    paddingBottom: SPACE.xl,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
