import { useQuery } from '@tanstack/react-query';
import { useIsSignedIn } from '../state/session';

/** `useQuery` for a resource that needs a session. It sends nothing for a guest. */
export function usePlayerQuery({ enabled = true, ...options }) {
  const isSignedIn = useIsSignedIn();
  return useQuery({ ...options, enabled: enabled && isSignedIn });
}
