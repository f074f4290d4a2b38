import type { ReactElement, ReactNode } from 'react';

import type { Services } from '@/services/services';

import { ServicesContext } from './servicesContext';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
