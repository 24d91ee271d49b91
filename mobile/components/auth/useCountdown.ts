import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down from the first render. It reads the clock, since timers pause in the background. */
export function useCountdown(durationSec: number) {
  const [startMs, setStartMs] = useState(Date.now);
  const [remainingSec, setRemainingSec] = useState(durationSec);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSec = Math.round((Date.now() - startMs) / SECOND_MS);
      setRemainingSec(Math.max(0, durationSec - elapsedSec));
      if (elapsedSec >= durationSec) clearInterval(timer);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [startMs, durationSec]);

  const restartCountdown = () => {
    setStartMs(Date.now());
    setRemainingSec(durationSec);
  };
  return { remainingSec, restartCountdown };
}
