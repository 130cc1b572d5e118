import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { ToastProvider } from '@/context/ToastContext';
import type { RouteName, RouteParams } from '@/hooks/navigation/routeParams';
import { navigationTheme } from '@/theme/navigationTheme';

import { PageSheetProvider } from './PageSheetProvider';
import type { RouteDefinition } from './routeDefinition';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // By default iOS 26 goes back on a drag anywhere, including one along a slider or a chart.
  fullScreenGestureEnabled: false,
};

interface StackNavigatorProps {
  routes: RouteDefinition[];
  /** Bottom to top. The default is the first of `routes`. */
  initialStack?: RouteName[];
  /** A new value closes every open screen and starts at the first of `routes`. */
  navigationKey?: string;
}

export function StackNavigator({
  routes,
  initialStack,
  navigationKey,
}: StackNavigatorProps): ReactElement {
  const initialState = initialStack && { routes: initialStack.map((name) => ({ name })) };
  const modalRouteNames = routes.filter(({ isModal }) => isModal).map(({ name }) => name);

  return (
    <ErrorBoundary>
      <ToastProvider>
        <NavigationContainer theme={navigationTheme} initialState={initialState}>
          <Stack.Navigator
            screenOptions={SCREEN_OPTIONS}
            screenLayout={({ children }) => (
              <PageSheetProvider modalRouteNames={modalRouteNames}>{children}</PageSheetProvider>
            )}
          >
            {routes.map(({ name, getComponent, isModal }) => (
              <Stack.Screen
                key={name}
                name={name}
                navigationKey={navigationKey}
                getComponent={getComponent}
                options={isModal ? { presentation: 'modal' } : undefined}
              />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
      </ToastProvider>
    </ErrorBoundary>
  );
}
