import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ListRow, type RowContentProps } from '../cards/ListRow';

interface ToggleState {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  disabled?: boolean;
}

/** The platform's switch. Its label is spoken, not shown. */
export function Toggle({
  label,
  isOn,
  onChange,
  disabled,
}: ToggleState & { label: string }): ReactNode {
  const { colors } = useTheme();
  // A browser has a setting of its own for the thumb of a switch that is on.
  const thumb = {
    thumbColor: colors.inverse,
    activeThumbColor: colors.inverse,
  };
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={next => void onChange(next)}
      disabled={disabled}
      trackColor={{ false: colors.outline, true: colors.primary }}
      {...thumb}
    />
  );
}

export function ToggleRow({
  isOn,
  onChange,
  disabled,
  ...row
}: ToggleState & RowContentProps): ReactNode {
  return (
    <ListRow
      {...row}
      control={
        <Toggle
          label={row.title}
          isOn={isOn}
          onChange={onChange}
          disabled={disabled}
        />
      }
    />
  );
}
