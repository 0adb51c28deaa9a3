import { useEffect, useState } from 'react';

export const BALL_INTERVAL_MS = 1900;

/**
 * Steps from no ball shown, through `ballCount` balls, to finished. A timer advances the sequence
 * while `isAutomatic`; otherwise the caller does, with `advance`.
 */
export function useBallSequence({ ballCount, isAutomatic }) {
  const [step, setStep] = useState(0);
  const isFinished = step > ballCount;

  useEffect(() => {
    if (!isAutomatic || isFinished) return undefined;
    const timer = setTimeout(() => setStep(step + 1), BALL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isAutomatic, isFinished, step]);

  return {
    shownCount: Math.min(step, ballCount),
    isFinished,
    advance: () => setStep(step + 1),
    skip: () => setStep(ballCount + 1),
    restart: () => setStep(0),
  };
}
