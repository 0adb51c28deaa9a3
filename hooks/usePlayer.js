import { usePlayerQuery } from './usePlayerQuery';
import { useServices } from './useServices';

export const PLAYER_KEY = ['player'];

export function usePlayer() {
  const { api } = useServices();
  return usePlayerQuery({ queryKey: PLAYER_KEY, queryFn: () => api.GET('/me') });
}
