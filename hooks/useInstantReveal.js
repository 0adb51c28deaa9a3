import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { announceMessage } from '../utils/accessibility';
import { playHaptic } from '../utils/haptics';
import { describeResult, listStepIndexes } from '../utils/instantPlays';
import { getPlayKey, PLAY_LISTS_KEY } from './useInstantGames';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { WALLET_KEY } from './useWallet';

const getStorageKey = (play) => `fantail.instantSteps.${play.playerId}.${play.id}`;
const getStepsKey = (play) => ['instantSteps', play.id];

async function readSteps(storage, play) {
  try {
    return JSON.parse(await storage.getItem(getStorageKey(play))) ?? [];
  } catch {
    // An unreadable record only covers the same outcome again.
    return [];
  }
}

/** Tells the server when `isComplete`, and again on reconnection, which releases the prize. */
function useRevealReport(play, isComplete) {
  const { api, storage } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { mutate, isError } = useMutation({
    mutationFn: () =>
      api.POST('/instant/plays/{play_id}/reveal', { params: { path: { play_id: play.id } } }),
    async onSuccess(revealedPlay) {
      await queryClient.cancelQueries({ queryKey: getPlayKey(play.id) });
      queryClient.setQueryData(getPlayKey(play.id), revealedPlay);
      queryClient.invalidateQueries({ queryKey: PLAY_LISTS_KEY });
      queryClient.invalidateQueries({ queryKey: WALLET_KEY });
      await storage.removeItem(getStorageKey(play)).catch(() => {});
    },
  });
  const isDue = isComplete && play.revealedAt === null;

  useEffect(() => {
    if (isDue && isOnline) mutate();
  }, [isDue, isOnline, mutate]);

  return { isUnreported: isDue && (isError || !isOnline), retryReport: () => mutate() };
}

/**
 * Tracks which steps of `play` are revealed, and stores them so that a reveal resumes after a
 * restart. `revealedSteps` is undefined until the stored steps are read.
 */
export function useInstantReveal(play) {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const { data: storedSteps } = useQuery({
    queryKey: getStepsKey(play),
    queryFn: () => readSteps(storage, play),
    staleTime: Infinity,
    refetchOnReconnect: false,
  });
  const allSteps = listStepIndexes(play);
  const revealedSteps = play.revealedAt === null ? storedSteps : allSteps;
  const isComplete = revealedSteps?.length === allSteps.length;

  const revealSteps = useCallback(
    (indexes, announcement) => {
      const previousSteps = queryClient.getQueryData(getStepsKey(play)) ?? [];
      const steps = [...new Set([...previousSteps, ...indexes])];
      if (steps.length === previousSteps.length) return;
      queryClient.setQueryData(getStepsKey(play), steps);
      storage.setItem(getStorageKey(play), JSON.stringify(steps)).catch(() => {});

      const result = steps.length === listStepIndexes(play).length ? describeResult(play) : null;
      playHaptic(result?.isWin ? 'success' : 'selection');
      announceMessage([announcement, result?.title].filter(Boolean).join('. '));
    },
    [queryClient, storage, play],
  );

  return {
    revealedSteps,
    isComplete,
    revealSteps,
    revealAll: () => revealSteps(allSteps),
    ...useRevealReport(play, isComplete),
  };
}
