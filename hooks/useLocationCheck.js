import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getSpendLocation, isLocationError } from '../services/spendLocation';
import { useServices } from './useServices';

/** Drives the location gate. `reason` is the code that last blocked play. */
export function useLocationCheck({ initialReason, onAllowed }) {
  const { api, location } = useServices();
  const [reason, setReason] = useState(initialReason);

  const { mutate, isPending } = useMutation({
    async mutationFn({ shouldRequestPermission }) {
      if (shouldRequestPermission) await location.requestPermission();
      return api.POST('/location/check', { body: await getSpendLocation(location) });
    },
    onError: (error) => setReason(isLocationError(error) ? error.code : 'server_unreachable'),
  });

  // A callback given to `mutate` does not run once the gate has closed.
  const onSuccess = (check) => (check.allowed ? onAllowed() : setReason(check.reason));

  return {
    reason,
    isChecking: isPending,
    checkLocation: () => mutate({ shouldRequestPermission: false }, { onSuccess }),
    requestPermission: () => mutate({ shouldRequestPermission: true }, { onSuccess }),
    openSettings: location.openSettings,
  };
}
