import { useEffect, useState } from 'react';

import { ApiClient } from '@/core/api/ApiClient';
import type { IdentityProviderName } from '@/core/services/identityProviders';
import { useServices } from '@/core/services/ServicesProvider';

const PROVIDER_NAMES: IdentityProviderName[] = ['apple', 'google'];

/** The providers that both this phone and the server are configured for. */
export function useIdentityProviders(): IdentityProviderName[] {
  const services = useServices();
  const [names, setNames] = useState<IdentityProviderName[]>([]);

  useEffect(
    () =>
      services.network.subscribe(() => {
        new ApiClient(services).request('get', '/auth/providers').then(
          (isConfigured) =>
            setNames(
              PROVIDER_NAMES.filter(
                (name) => isConfigured[name] && services.identityProviders[name],
              ),
            ),
          // The e-mail form reports a missing connection; a change of network tries again.
          () => undefined,
        );
      }),
    [services],
  );
  return names;
}
