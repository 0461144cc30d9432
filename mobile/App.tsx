import '@/global.css';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/DialogHost';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Toasts } from '@/components/Toasts';
import { fonts } from '@/constants/fonts';
import { DeviceContext } from '@/context/DeviceContext';
import type { Device } from '@/lib/device';
import { Root } from '@/screens/Root';

export function App({ device }: { device: Device }) {
  const [fontsLoaded, fontError] = useFonts(fonts);

  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <View className="flex-1 bg-page">
              <DialogHost>
                <ErrorBoundary>{(fontsLoaded || fontError) && <Root />}</ErrorBoundary>
              </DialogHost>
              <Toasts />
              <StatusBar style="auto" />
            </View>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
