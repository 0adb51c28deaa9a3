import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppStartup } from '../../hooks/useAppStartup';
import { ServicesContext } from '../../hooks/useServices';
import { createQueryClient } from '../../services/queryCache';

/** Renders `children` once the stored session and query cache have loaded. */
export default function AppProviders({ services, children }) {
  const [queryClient] = useState(createQueryClient);
  const isReady = useAppStartup(services, queryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{isReady && children}</QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
