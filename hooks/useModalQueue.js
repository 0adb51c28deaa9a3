import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useQueue = create(() => ({ modalIds: [] }));

/**
 * Queues the caller's modal while `isRequested`, and returns true when it is first in the queue.
 * iOS never presents a modal that is mounted while another one is open.
 */
export function useModalQueue(isRequested) {
  const modalId = useId();

  useEffect(() => {
    if (!isRequested) return undefined;
    useQueue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => {
      useQueue.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
    };
  }, [isRequested, modalId]);

  return useQueue(({ modalIds }) => modalIds[0] === modalId);
}
