import { startTransition, useEffect, useState } from 'react';

/**
 * Counts from 0 to `last`, for drawing out of sight a piece at a time. Each
 * step waits for the one before it to be drawn, and gives way to a tap.
 */
export function useSteps(last: number, pauseMs: number): number {
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (step >= last) return undefined;
    const timer = setTimeout(
      () => startTransition(() => setStep(step + 1)),
      pauseMs
    );
    return () => clearTimeout(timer);
  }, [step, last, pauseMs]);
  return step;
}
