import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { validateBarcode } from '@/domain/food/barcodes';

import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { Text } from '../Text';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

/** Without it, a pack that is still in the frame reopens the sheet that she has just closed. */
const RESUME_DELAY_MS = 1500;

interface Props {
  /** False until the permission is granted. */
  isCameraOn: boolean;
  isPaused: boolean;
  onScan: (code: string) => void;
}

/** The camera preview with its frame and torch. A code with a wrong check digit is ignored. */
export function BarcodeViewfinder({ isCameraOn, isPaused, onScan }: Props): ReactNode {
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const [wasPaused] = useDebounce(isPaused, RESUME_DELAY_MS);

  // The handler stays attached while paused, because Android restarts the camera when it is removed.
  function handleScan({ data }: { data: string }): void {
    const code = validateBarcode(data).value;
    if (code && !isPaused && !wasPaused) onScan(code);
  }

  if (hasMountError) {
    return (
      <EmptyState
        icon="camera"
        title="The camera didn’t start"
        message="Another app may be using it. You can still type the barcode."
      />
    );
  }
  return (
    <Column fill gap="md" style={styles.container}>
      <View style={[styles.preview, { backgroundColor: colors.surfaceVariant }]}>
        {isCameraOn && (
          <CameraView
            testID="barcode-camera"
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={handleScan}
            onMountError={() => setHasMountError(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          style={[
            styles.frame,
            { borderColor: colors.primary, boxShadow: `0 0 0 600px ${colors.backdrop}` },
          ]}
        />
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          tone={isTorchOn ? 'primary' : 'neutral'}
          size={52}
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
      <Text color="textSecondary" align="center">
        Hold the barcode inside the frame.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  frame: { width: '80%', aspectRatio: 1.7, borderWidth: 3, borderRadius: RADIUS.card },
  torch: { position: 'absolute', bottom: SPACING.lg },
});
