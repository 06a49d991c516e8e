import type { ReactNode } from 'react';
import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import { Camera } from 'react-native-camera-kit';
import type { CodeScanner } from '../domain';

function Viewfinder({ onCode }: { onCode: (code: string) => void }): ReactNode {
  return (
    <Camera
      scanBarcode
      allowedBarcodeTypes={['qr']}
      onReadCode={event => onCode(event.nativeEvent.codeStringValue)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const codeScanner: CodeScanner = {
  Viewfinder,
  async requestPermission() {
    // On iOS the camera's view asks by itself when it is mounted.
    if (Platform.OS !== 'android') return true;
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    return (
      (await PermissionsAndroid.request(PERMISSIONS.CAMERA)) === RESULTS.GRANTED
    );
  },
};
