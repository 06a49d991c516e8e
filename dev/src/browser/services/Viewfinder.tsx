import { type ReactElement, useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { onPhoneEvent } from '../phone-events.ts';

interface Props {
  onCode: (code: string) => void;
}

/** Stands in for the camera: it sees whichever code the panel holds up. */
export function Viewfinder({ onCode }: Props): ReactElement {
  useEffect(() => onPhoneEvent('scan', onCode), [onCode]);

  return (
    <View style={styles.camera}>
      <Text style={styles.hint}>
        Press Scan beside a pairing code in the panel.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, justifyContent: 'center', backgroundColor: 'black' },
  hint: { padding: 24, color: 'white', textAlign: 'center' },
});
