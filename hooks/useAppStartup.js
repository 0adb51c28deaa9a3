import { useEffect, useState } from 'react';
import { startApp } from '../services/startApp';

/** Returns true once the stored session and query cache have loaded. */
export function useAppStartup(services, queryClient) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const startup = startApp(services, queryClient);
    startup.then(() => setIsReady(true));
    return () => {
      startup.then((stopApp) => stopApp());
    };
  }, [services, queryClient]);

  return isReady;
}
