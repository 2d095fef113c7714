import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use } from 'react';

import { PlatformProvider } from '@/platform/PlatformProvider';

import type { AppServices } from './app-services';

const ServicesContext = createContext<AppServices | null>(null);

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <PlatformProvider platform={services}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </PlatformProvider>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside a ServicesProvider');
  return services;
}
