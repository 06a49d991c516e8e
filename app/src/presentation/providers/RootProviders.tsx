import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ConfirmSheet } from '../components/feedback/ConfirmSheet';
import { CrashGuard } from '../components/feedback/CrashGuard';
import { BannerLayer } from '../components/feedback/ResultBanner';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { ThemeProvider } from './ThemeProvider';

function Page({ children }: PropsWithChildren): ReactNode {
  const { isDark } = useTheme();
  return (
    <GestureHandlerRootView style={useStyles().page}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </GestureHandlerRootView>
  );
}

/** What every screen counts on: theme, insets, gestures, banners and questions. */
export function RootProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeProvider>
      <Page>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <CrashGuard>{children}</CrashGuard>
          <ConfirmSheet />
          <BannerLayer />
        </SafeAreaProvider>
      </Page>
    </ThemeProvider>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
