import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ToastHost from './src/components/ToastHost';
import { postponeIdleTasks } from './src/lib/idle-tasks';
import { createServices, ServicesContext } from './src/lib/services';
import { startServices } from './src/lib/start-services';
import RootNavigator from './src/navigation/RootNavigator';
import type { Platform } from './src/platform/platform';

interface AppProps {
  platform: Platform;
}

export default function App({ platform }: AppProps) {
  const [services] = useState(() => createServices(platform));
  useEffect(() => startServices(services), [services]);

  return (
    <GestureHandlerRootView onTouchStart={postponeIdleTasks} onTouchMove={postponeIdleTasks}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <RootNavigator />
            <ToastHost />
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
