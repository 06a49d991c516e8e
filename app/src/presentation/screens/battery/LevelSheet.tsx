import { MIN_RESERVE_SOC } from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import { Button, Segmented, Sheet, Stepper, Text } from '../../components';
import { useSite } from '../../hooks';

const STEP_PERCENT = 5;

interface PickerProps {
  /** Ends the buttons' labels, as in "Raise reserve". */
  noun: string;
  explanation: string;
  initial: number;
  presets: number[];
  /** The level must lie above this. */
  above?: number;
  confirmLabel: string;
  isPending?: boolean;
  onConfirm: (level: number) => unknown;
}

function LevelPicker({
  noun,
  explanation,
  initial,
  presets,
  above = 0,
  confirmLabel,
  isPending,
  onConfirm,
}: PickerProps): ReactNode {
  const { format } = useSite();
  const [level, setLevel] = useState(initial);
  const lower = (Math.ceil(level / STEP_PERCENT) - 1) * STEP_PERCENT;
  const higher = (Math.floor(level / STEP_PERCENT) + 1) * STEP_PERCENT;
  return (
    <>
      <Text tone="muted">{explanation}</Text>
      <Stepper
        kind="amount"
        noun={noun}
        text={format.percent(level)}
        canGoBack={lower >= MIN_RESERVE_SOC && lower > above}
        canGoForward={higher <= 100}
        onStep={step => setLevel(step < 0 ? lower : higher)}
      />
      <Segmented
        label="Common levels"
        options={presets.map(value => ({
          value,
          label: format.percent(value),
          disabled: value <= above,
        }))}
        value={level}
        onChange={setLevel}
      />
      <Button
        label={confirmLabel}
        isPending={isPending}
        onPress={() => onConfirm(level)}
      />
    </>
  );
}

interface Props extends PickerProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for a battery level in percent. */
export function LevelSheet({
  title,
  isOpen,
  onClose,
  ...picker
}: Props): ReactNode {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <LevelPicker {...picker} />
    </Sheet>
  );
}
