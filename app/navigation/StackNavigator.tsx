import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { ToastProvider } from '@/context/ToastContext';
import type { RouteName, RouteParams } from '@/hooks/navigation/routeParams';
import { navigationTheme } from '@/theme/navigationTheme';

import type { RouteDefinition } from './routeDefinition';

const Stack = createNativeStackNavigator<RouteParams>();

interface StackNavigatorProps {
  routes: RouteDefinition[];
  /** Bottom to top. The default is the first of `routes`. */
  initialStack?: RouteName[];
}

export function StackNavigator({ routes, initialStack }: StackNavigatorProps): ReactElement {
  const initialState = initialStack && { routes: initialStack.map((name) => ({ name })) };

  return (
    <ErrorBoundary>
      <ToastProvider>
        <NavigationContainer theme={navigationTheme} initialState={initialState}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {routes.map(({ name, getComponent, isModal }) => (
              <Stack.Screen
                key={name}
                name={name}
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
