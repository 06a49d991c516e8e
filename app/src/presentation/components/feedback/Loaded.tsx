import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { NetworkError } from '../../../domain';
import { SPACE } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import type { Remote } from '../../hooks/useRemote';
import { useTheme } from '../../hooks/useTheme';
import { messageOf } from '../../store/explain-failure';
import { Empty } from './Empty';
import { Notice } from './Notice';

interface Props<Data> {
  remote: Remote<Data>;
  children?: (data: Data) => ReactNode;
}

export function Loading(): ReactNode {
  const color = useTheme().tones.primary.solid;
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={color}
      style={styles.loading}
    />
  );
}

/** Shows its children once there is data, and until then why there is none. */
export function Loaded<Data>({ remote, children }: Props<Data>): ReactNode {
  const { data, error } = remote;
  const { run, isPending } = useAction(remote.refresh);
  const retry = { label: 'Try again', onPress: run, isPending };
  const isOffline = error instanceof NetworkError;

  if (data !== undefined) {
    return (
      <>
        {error !== undefined && !isOffline && (
          <Notice
            tone="warning"
            title="This may be out of date"
            message={messageOf(error)}
            action={retry}
          />
        )}
        {children?.(data)}
      </>
    );
  }
  if (error === undefined) return <Loading />;
  return isOffline ? (
    <Empty
      icon="cloud-off-outline"
      tone="neutral"
      title="Not saved on this phone"
      message="It will load as soon as you are back online."
      action={retry}
    />
  ) : (
    <Empty
      icon="alert-circle-outline"
      tone="bad"
      title="This did not load"
      message={messageOf(error)}
      action={retry}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: SPACE.xxl },
});
