import { create } from 'zustand';

/** `refusal` is the `ApiError` that the shared refusal dialog shows, or null. */
export const useSpending = create(() => ({ isInFlight: false, refusal: null }));

export function showRefusal(refusal) {
  useSpending.setState({ refusal });
}

export function dismissRefusal() {
  useSpending.setState({ refusal: null });
}
