import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import type { AppServices } from '@/services/app-services';

import { createTestServices } from './services';

// By default a query notifies its components from a timer, which fires outside the enclosing `act`.
notifyManager.setScheduler(queueMicrotask);

const Stack = createNativeStackNavigator();

interface RenderScreenOptions {
  /** Defaults to a signed-in driver with no connection. */
  services?: AppServices;
  /** Real screens that the screen under test can open, by route name. */
  screens?: Record<string, ComponentType<never>>;
}

/** Renders `element` with the app's providers and overlays, as the second screen of a stack. */
export async function renderScreen(element: ReactNode, { services, screens = {} }: RenderScreenOptions = {}) {
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  /** Each navigation to a route that is not in `screens`. */
  const requestedRoutes: { name: string; params?: object }[] = [];

  await render(
    <AppProviders services={services ?? (await createTestServices()).services}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'UnderTest' }] }}
        onUnhandledAction={({ payload }) => {
          const { name, params } = payload as { name: string; params?: object };
          requestedRoutes.push({ name, params });
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ children }) => <OverlayHost>{children}</OverlayHost>}
        >
          <Stack.Screen name="Previous">{() => null}</Stack.Screen>
          <Stack.Screen name="UnderTest">{() => element}</Stack.Screen>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );

  return { requestedRoutes, hasGoneBack: () => navigationRef.getCurrentRoute()?.name === 'Previous' };
}
