import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

const ServicesContext = createContext(null);

/** Holds the splash screen until the cached lists are back, so the first frame has content. */
export function ServicesProvider({ services, children }) {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    services.ready.then(() => {
      setReady(true);
      services.hideSplash();
    });
    return services.watchLifecycle();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{isReady && children}</QueryClientProvider>
    </ServicesContext>
  );
}

export const useServices = () => useContext(ServicesContext);
