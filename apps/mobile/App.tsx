import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAccountServices } from './contexts/account-services';
import { queryClient } from './lib/queries/client';
import { useAppFonts } from './lib/theme/fonts';
import { useTheme } from './lib/theme/theme';
import { useNavigatorReady } from './navigation/go';
import { Navigation, useOutsideRequests } from './navigation/Navigation';
import { DialogHost } from './screens/common/overlays/DialogHost';
import { ToastHost } from './screens/common/overlays/ToastHost';

/** A component of its own, so that starting them does not draw every screen again. */
function Services(): null {
  const ready = useNavigatorReady();
  useOutsideRequests(ready);
  useAccountServices(ready);
  return null;
}

export function App(): ReactElement | null {
  const { dark } = useTheme();
  const fontsReady = useAppFonts();
  if (!fontsReady) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <Navigation />
        <Services />
        <ToastHost />
        <DialogHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
