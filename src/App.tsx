import '../global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ICON_FONT } from '@/components/Icon';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { AppServices } from '@/services/app-services';
import { startBackgroundWork } from '@/services/background-work';

import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);

  useEffect(() => startBackgroundWork(services), [services]);
  useEffect(() => {
    if (isFontLoaded || fontError) SplashScreen.hide();
  }, [isFontLoaded, fontError]);

  return (
    <AppProviders services={services}>
      <ErrorBoundary onError={services.crashReporter.reportError}>
        <AppNavigation />
      </ErrorBoundary>
    </AppProviders>
  );
}
