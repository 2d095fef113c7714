import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createExpoPlatform } from '@/platform/expo/expo-platform';
import { defineLocationTask } from '@/platform/expo/location-tracking';
import { presentOverdueNotifications } from '@/platform/expo/notifications';
import { createAppServices } from '@/services/app-services';

const services = createAppServices(createExpoPlatform());

// A headless launch mounts no component, and unregisters a task that is not defined at module scope.
defineLocationTask(async (fixes) => {
  await Promise.all([
    services.tracking.handleFixes(fixes),
    presentOverdueNotifications().catch(services.crashReporter.reportError),
  ]);
});

registerRootComponent(() => createElement(App, { services }));
