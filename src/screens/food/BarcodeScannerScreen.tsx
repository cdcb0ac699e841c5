import * as Haptics from 'expo-haptics';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { BarcodeEntrySheet } from '@/components/food/BarcodeEntrySheet';
import { BarcodeViewfinder } from '@/components/food/BarcodeViewfinder';
import { CameraDeniedScreen } from '@/components/food/CameraDeniedScreen';
import { LogPortionSheet } from '@/components/food/LogPortionSheet';
import { LookupFailureSheet } from '@/components/food/LookupFailureSheet';
import { StackScreen } from '@/components/StackScreen';
import { ThemeProvider } from '@/core/preferences/ThemeProvider';
import type { ScreenProps } from '@/core/routes';
import { proposeChoice } from '@/domain/food/library';
import { useBarcodeLookup } from '@/hooks/food/useBarcodeLookup';
import { useCameraPermission } from '@/hooks/food/useCameraPermission';
import { useFoodLibrary } from '@/hooks/food/useFoodLibrary';

const TITLE = 'Scan barcode';

export function BarcodeScannerScreen(props: ScreenProps<'BarcodeScanner'>): ReactNode {
  const { navigation, route } = props;
  const target = route.params;
  const isCameraGranted = useCameraPermission({ shouldRequestOnMount: true }).isGranted;
  const library = useFoodLibrary();
  const lookup = useBarcodeLookup();
  const [isTyping, setIsTyping] = useState(false);

  const createFood = (barcode: string): void =>
    navigation.replace('CustomFood', { barcode, target });

  function lookUpCode(code: string): void {
    void Haptics.selectionAsync();
    setIsTyping(false);
    lookup.mutate(code, { onSuccess: (food) => food ?? createFood(code) });
  }

  const entryButton = (
    <Button
      variant={isCameraGranted === false ? 'link' : 'secondary'}
      icon="keypad-outline"
      label={lookup.isPending ? 'Looking it up…' : 'Type the barcode'}
      isLoading={lookup.isPending}
      onPress={() => setIsTyping(true)}
    />
  );
  return (
    <>
      {isCameraGranted === false ? (
        <CameraDeniedScreen
          screenTitle={TITLE}
          title="Ritu needs your camera to scan"
          message="It is only used to read the barcode. You can allow it in Settings, or find the food by name."
          target={target}
        >
          {entryButton}
        </CameraDeniedScreen>
      ) : (
        <ThemeProvider isAlwaysDark>
          <StackScreen isModal title={TITLE} isScrollable={false} footer={entryButton}>
            <BarcodeViewfinder
              isCameraOn={isCameraGranted === true}
              isPaused={!lookup.isIdle || isTyping}
              onScan={lookUpCode}
            />
          </StackScreen>
        </ThemeProvider>
      )}
      {isTyping && <BarcodeEntrySheet onSubmit={lookUpCode} onClose={() => setIsTyping(false)} />}
      {lookup.data && library && (
        <LogPortionSheet
          choice={proposeChoice(lookup.data, library)}
          target={target}
          method="barcode"
          onLogged={() => navigation.goBack()}
          onClose={lookup.reset}
        />
      )}
      {lookup.isError && (
        <LookupFailureSheet
          code={lookup.variables}
          error={lookup.error}
          onRetry={() => lookUpCode(lookup.variables)}
          onCreateFood={() => createFood(lookup.variables)}
          onClose={lookup.reset}
        />
      )}
    </>
  );
}
