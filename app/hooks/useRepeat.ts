import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';

const SLOWEST_MS = 120;
const FASTEST_MS = 25;
const SPEED_UP = 0.88;

/** Repeats `step`, faster and faster, until it is stopped, unmounted, or the app leaves the foreground. */
export function useRepeat(step: () => void): { start: () => void; stop: () => void } {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const controls = useMemo(() => {
    const stop = (): void => clearTimeout(timer.current);
    const run = (pause: number): void => {
      timer.current = setTimeout(() => run(Math.max(FASTEST_MS, pause * SPEED_UP)), pause);
      step();
    };
    const start = (): void => {
      stop();
      run(SLOWEST_MS);
    };
    return { start, stop };
  }, [step]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', controls.stop);
    return () => {
      listener.remove();
      controls.stop();
    };
  }, [controls]);
  return controls;
}
