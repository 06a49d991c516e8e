import { type ReactNode, useEffect, useState } from 'react';
import type { Services } from './domain';
import { RootStack } from './presentation/navigation/RootStack';
import { RootProviders } from './presentation/providers/RootProviders';
import { launch } from './presentation/store/launch';

export function App({ services }: { services: Services }): ReactNode {
  const [isLaunched, setLaunched] = useState(false);

  useEffect(() => {
    void launch(services).then(() => setLaunched(true));
  }, [services]);

  return <RootProviders>{isLaunched && <RootStack />}</RootProviders>;
}
