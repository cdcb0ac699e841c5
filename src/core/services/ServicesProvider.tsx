import { createContext } from 'react';

import { useRequiredContext } from '../useRequiredContext';
import type { Services } from './services';

const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = 'Services';

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
