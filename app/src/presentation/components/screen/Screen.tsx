import type { Instant } from '@noonwatt/core/time';
import {
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useState,
} from 'react';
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
import { ScreenScroller, ScreenScrollerContext } from './ScreenScroller';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends PropsWithChildren, TopBarProps {
  /** When the screen's data was fetched, for the offline banner. */
  updatedAt?: Instant;
  /** Pulling down asks again for all that the screen shows. Forms turn it off. */
  canRefresh?: boolean;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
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
  const [scroller] = useState(() => new ScreenScroller(scrollRef));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TopBar {...topBar} />
      <OfflineStrip updatedAt={updatedAt} />
      <View style={[styles.page, { paddingBottom }]}>
        <ScreenScrollerContext value={scroller}>
          <ScrollView
            ref={scroller.scrollView}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.filling}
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
            <View
              ref={scroller.content}
              collapsable={false}
              style={[styles.filling, styles.content]}
            >
              {children}
            </View>
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </ScreenScrollerContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  filling: { flexGrow: 1 },
  content: {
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
