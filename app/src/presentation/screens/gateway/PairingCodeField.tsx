import {
  gatewayErrors,
  PAIRING_CODE_LENGTH,
  pairingCodeSchema,
} from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CodeScanner } from '../../../domain';
import {
  Button,
  CodeField,
  Sheet,
  showBanner,
  Text,
  useFormField,
} from '../../components';
import { CORNER } from '../../constants/theme';
import { useAction } from '../../hooks';
import { services } from '../../store';

const NAME = 'pairingCode';

const REFUSALS = [
  {
    error: gatewayErrors.codeUnknown(),
    advice: 'Compare it with the label on your gateway.',
  },
  {
    error: gatewayErrors.alreadyClaimed(),
    advice:
      "Ask the site's owner to invite you. If you took over this installation, support can release it.",
  },
  {
    error: gatewayErrors.gatewayOffline(),
    advice: 'Check its power and network, wait a minute and try again.',
  },
];

/** For the form's `refusalFields`. */
export const PAIRING_CODE_REFUSALS = Object.fromEntries(
  REFUSALS.map(({ error }) => [error.code, NAME]),
);

function ScanButton({
  scanner,
  onCode,
}: {
  scanner: CodeScanner;
  onCode: (code: string) => void;
}): ReactNode {
  const [isScanning, setScanning] = useState(false);
  const scan = useAction(async () => {
    const isAllowed = await scanner.requestPermission();
    setScanning(isAllowed);
    if (!isAllowed)
      showBanner({
        tone: 'bad',
        title: 'Allow Noonwatt to use the camera, or type the code.',
      });
  });

  function take(text: string): void {
    const code = pairingCodeSchema.safeParse(text).data;
    if (!code) return;
    onCode(code);
    setScanning(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="qrcode-scan"
        label="Scan"
        onPress={scan.run}
      />
      <Sheet
        isOpen={isScanning}
        title="Scan the code"
        onClose={() => setScanning(false)}
      >
        <View style={styles.viewfinder}>
          {isScanning && <scanner.Viewfinder onCode={take} />}
        </View>
        <Text tone="muted" align="center">
          Point the camera at the QR code on your gateway. No picture? Allow the
          camera in your phone's settings.
        </Text>
      </Sheet>
    </>
  );
}

/** The form's `pairingCode`, typed or scanned. */
export function PairingCodeField(): ReactNode {
  const { codeScanner } = services();
  const field = useFormField<string>(NAME);
  const refusal = REFUSALS.find(({ error }) => error.message === field.error);
  return (
    <>
      <CodeField
        name={NAME}
        label="Pairing code"
        hint="On the label of your gateway."
        length={PAIRING_CODE_LENGTH}
      />
      {refusal && (
        <Text variant="detail" tone="muted">
          {refusal.advice}
        </Text>
      )}
      {codeScanner && (
        <ScanButton scanner={codeScanner} onCode={field.onChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    borderRadius: CORNER.lg,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
});
