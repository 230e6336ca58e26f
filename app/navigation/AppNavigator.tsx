import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { useServices } from '../contexts/ServicesContext';
import { ViewerScreen } from '../screens/ViewerScreen';
import { colors } from '../style/theme';
import { lazyScreen } from './lazyScreen';
import { linking, type AppRoutes } from './routes';

const Stack = createNativeStackNavigator<AppRoutes>();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.surface },
};

const Library = lazyScreen(async () => (await import('../screens/makerScreens')).LibraryScreen);
const Editor = lazyScreen(async () => (await import('../screens/makerScreens')).EditorScreen);
const AddByCode = lazyScreen(async () => (await import('../screens/makerScreens')).AddByCodeScreen);
const Settings = lazyScreen(async () => (await import('../screens/makerScreens')).SettingsScreen);

export function AppNavigator(): ReactElement {
  const { notifications } = useServices();
  const navigator = useNavigationContainerRef<AppRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) return notifications.onOpen((code) => navigator.navigate('Viewer', { code }, { pop: true }));
  }, [isReady, navigator, notifications]);

  return (
    <NavigationContainer
      ref={navigator}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => 'Shared Route Map' }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onLeave={() => navigation.reset({ routes: [{ name: 'Library' }] })}>
            {children}
          </ErrorBoundary>
        )}
      >
        <Stack.Screen name="Library" component={Library} />
        {/* A swipe across a map is a pan, so only the edge goes back. */}
        <Stack.Screen name="Editor" component={Editor} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="Viewer" component={ViewerScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="AddByCode" component={AddByCode} />
        <Stack.Screen name="Settings" component={Settings} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
