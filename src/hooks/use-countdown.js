import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/**
 * Counts down to zero from `initialSeconds`. It reads the clock on each tick,
 * because timers stop while the user is in another app.
 */
export function useCountdown(initialSeconds) {
  const [countdown, setCountdown] = useState({ seconds: initialSeconds });
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const endTime = Date.now() + countdown.seconds * SECOND_MS;
    const timer = setInterval(() => {
      const seconds = Math.round((endTime - Date.now()) / SECOND_MS);
      setRemainingSeconds(Math.max(seconds, 0));
      if (seconds <= 0) clearInterval(timer);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [countdown]);

  function restartCountdown(seconds) {
    setCountdown({ seconds });
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, restartCountdown };
}
