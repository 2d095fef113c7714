import { type ReactNode, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/overlay/ToastHost';
import { i18n } from '@/i18n/i18n';
import { resolveLanguage } from '@/i18n/language';
import { TimeZoneContext } from '@/i18n/use-formatter';
import type { AppServices } from '@/services/app-services';
import { ServicesProvider, useServices } from '@/services/ServicesProvider';
import { usePreferences, useSession } from '@/services/session-hooks';
import { ThemeProvider } from '@/theme/ThemeProvider';

function DisplaySettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const preferences = usePreferences();
  const session = useSession();
  const language = resolveLanguage(preferences.language, device.getLanguageCodes());
  const timeZone = 'company' in session ? session.company.timeZone : device.getTimeZone();

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <TimeZoneContext value={timeZone}>
        <ThemeProvider appearance={preferences.appearance}>{children}</ThemeProvider>
      </TimeZoneContext>
    </I18nextProvider>
  );
}

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <DisplaySettingsProvider>
              {children}
              <ToastHost />
            </DisplaySettingsProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
