import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';

import { EngineClient } from '@/src/engine/EngineClient';

import { useServices } from './services';

const EngineClientContext = createContext<EngineClient | null>(null);

/** Connects the app's only `EngineClient` and mounts the view that its transport needs. */
export function EngineProvider({ children }: PropsWithChildren) {
  const { engineTransport, EngineHost } = useServices();
  const [client] = useState(() => new EngineClient(engineTransport));

  useEffect(() => {
    client.connect();
    return () => client.disconnect();
  }, [client]);

  return (
    <EngineClientContext value={client}>
      {children}
      {EngineHost && <EngineHost />}
    </EngineClientContext>
  );
}

export function useEngineClient(): EngineClient {
  const client = use(EngineClientContext);
  if (client === null) {
    throw new Error('useEngineClient must be called inside EngineProvider');
  }
  return client;
}
