import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppStartup } from '../../hooks/useAppStartup';
import { ServicesContext } from '../../hooks/useServices';
import { createQueryClient } from '../../services/queryCache';
import { colors } from '../../styles/theme';

/** Renders `children` once the stored session and query cache have loaded. */
export default function AppProviders({ services, children }) {
  const [queryClient] = useState(createQueryClient);
  const isReady = useAppStartup(services, queryClient);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{isReady && children}</QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
