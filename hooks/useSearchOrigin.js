import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

async function findOrigin(location) {
  const permission = await location.getPermission();
  if (permission === 'blocked') return { status: 'blocked', origin: null };
  if (permission !== 'granted') return { status: 'needsPermission', origin: null };
  if (!(await location.hasServicesEnabled())) return { status: 'servicesOff', origin: null };
  const fix = await location.getFix();
  if (fix === null) return { status: 'noFix', origin: null };
  return { status: 'located', origin: { lat: fix.lat, lng: fix.lng } };
}

/**
 * Returns the device's position for sorting stores. It never prompts by itself, and the position
 * is neither persisted nor sent to the server.
 */
export function useSearchOrigin() {
  const { location } = useServices();
  const query = useQuery({
    queryKey: ['searchOrigin'],
    queryFn: () => findOrigin(location),
    // The player may be returning from the system settings, where they have allowed location.
    refetchOnWindowFocus: ({ state }) => (state.data?.origin ? true : 'always'),
  });
  const origin = query.data?.origin ?? null;
  const status = query.isFetching && !origin ? 'locating' : (query.data?.status ?? 'noFix');

  async function requestOrigin() {
    if (status === 'blocked') await location.openSettings();
    else await location.requestPermission();
    await query.refetch();
  }

  return { status, origin, requestOrigin };
}
