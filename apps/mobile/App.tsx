import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAccountServices } from './contexts/account-services';
import { queryClient } from './lib/queries/client';
import { useAppFonts } from './lib/theme/fonts';
import { useTheme } from './lib/theme/theme';
import { Navigation } from './navigation/Navigation';
import { DialogHost } from './screens/common/DialogHost';
import { ToastHost } from './screens/common/ToastHost';

export function App(): ReactElement | null {
  const { dark } = useTheme();
  const fontsReady = useAppFonts();
  const [onScreen, setOnScreen] = useState(false);
  useAccountServices(onScreen);
  if (!fontsReady) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <Navigation onReady={() => setOnScreen(true)} />
        <ToastHost />
        <DialogHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
