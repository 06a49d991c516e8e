import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { ChoiceValue, ChooserProps } from './choice';
import { Text, type TextTone } from '../Text';
import { Touchable } from '../Touchable';

interface Props<Value extends ChoiceValue> extends ChooserProps<Value> {
  /** `face` is what shows of an option, inside its larger touch `target`. */
  styles: Record<'group' | 'target' | 'face' | 'chosen', ViewStyle>;
  tone: TextTone;
  chosenTone: TextTone;
}

/** Short options in a row. `Segmented` and `FilterPills` give it its look. */
export function RadioGroup<Value extends ChoiceValue>({
  label,
  options,
  styles,
  tone,
  chosenTone,
  ...chooser
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChosen = option.value === chooser.value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={chooser.disabled || option.disabled}
            onPress={() => chooser.onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.face, isChosen && styles.chosen]}>
              <Text
                variant="label"
                tone={isChosen ? chosenTone : tone}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
