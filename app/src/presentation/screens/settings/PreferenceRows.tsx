import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type Choice,
  type IconName,
  ListRow,
  RowGroup,
  Segmented,
} from '../../components';
import { GUTTER } from '../../constants/theme';
import { useAppNavigation } from '../../hooks';
import {
  type Preferences,
  setPreferences,
  usePreferences,
} from '../../store/preferences.store';

const THEMES: Choice<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const POWER_UNITS: Choice<Preferences['powerUnit']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'W', label: 'W' },
  { value: 'kW', label: 'kW' },
];

function RowWithChoice({
  children,
  ...row
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactNode {
  return (
    <View style={styles.choice}>
      <ListRow {...row} />
      {children}
    </View>
  );
}

export function PreferenceRows(): ReactNode {
  const chosen = usePreferences();
  const { navigate } = useAppNavigation();
  return (
    <RowGroup label="Preferences">
      <ListRow
        icon="bell-outline"
        title="Notification settings"
        onPress={() => navigate('MailSettings')}
      />
      <RowWithChoice icon="flash-outline" title="Power unit">
        <Segmented
          label="Power unit"
          options={POWER_UNITS}
          value={chosen.powerUnit}
          onChange={powerUnit => setPreferences({ powerUnit })}
        />
      </RowWithChoice>
      <RowWithChoice icon="theme-light-dark" title="Theme">
        <Segmented
          label="Theme"
          options={THEMES}
          value={chosen.theme}
          onChange={theme => setPreferences({ theme })}
        />
      </RowWithChoice>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ choice: { paddingBottom: GUTTER } });
