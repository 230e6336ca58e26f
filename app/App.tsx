import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StartUp } from './components/common/StartUp';
import { AskProvider } from './contexts/AskContext';
import { ServicesProvider } from './contexts/ServicesContext';
import { ToastProvider } from './contexts/ToastContext';
import { AppNavigator } from './navigation/AppNavigator';
import { createServices, type Services } from './services/createServices';

// Calls are made whatever the device says of its network, and fail at once with words for the user.
const QUERY_OPTIONS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

export function App(props: { services?: Services }): ReactElement {
  const [services] = useState(() => props.services ?? createServices());
  const [queries] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <QueryClientProvider client={queries}>
        <ServicesProvider services={services}>
          <ToastProvider>
            <AskProvider>
              <StartUp>
                <AppNavigator />
              </StartUp>
            </AskProvider>
          </ToastProvider>
        </ServicesProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
