import { useMutation } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { chooseServer } from '@/api/choose-server';
import { messageOf } from '@/api/errors';
import { serverAddress } from '@/api/server-address';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { radii } from '@/theme';

export function ServerDialog({ onClose }: { onClose: () => void }) {
  const [typed, setTyped] = useState(serverAddress);
  const [scanning, setScanning] = useState(false);
  const [camera, askForCamera] = useCameraPermissions();
  const connect = useMutation({ mutationFn: chooseServer, onSuccess: onClose });

  const scan = () => {
    setScanning(true);
    void askForCamera();
  };
  const takeScanned = ({ data }: { data: string }) => {
    setScanning(false);
    setTyped(data);
    connect.mutate(data);
  };

  return (
    <Dialog
      visible
      title="Your server"
      message="Scan the code that the server printed when it started, or type its address."
      confirm={{ label: 'Connect', busy: connect.isPending, onPress: () => connect.mutate(typed) }}
      onClose={onClose}
    >
      {scanning && camera?.granted ? (
        <CameraView
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={takeScanned}
          style={styles.scanner}
        />
      ) : (
        <Button kind="secondary" icon={QrCode} label="Scan the code" onPress={scan} />
      )}
      {scanning && camera?.status === 'denied' && (
        <Notice tone="warning" message="The camera is not allowed. Type the address instead." />
      )}
      <Field
        label="Server address"
        placeholder="192.168.1.20:8787"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => connect.mutate(typed)}
        error={connect.error && messageOf(connect.error)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scanner: { aspectRatio: 1, borderRadius: radii.row, overflow: 'hidden' },
});
