import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * `permission` is null until it is known. It is read again each time `isActive` becomes true,
 * because the player may have changed it in the system settings.
 */
export function useCameraPermission(isActive) {
  const { camera } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (isActive) camera.getPermission().then(setPermission, () => setPermission('undetermined'));
  }, [camera, isActive]);

  return {
    permission,
    requestPermission: () =>
      camera.requestPermission().then(setPermission, () => setPermission('denied')),
    openSettings: camera.openSettings,
  };
}
