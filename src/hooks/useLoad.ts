import { SECOND_MS } from '@headland/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { getErrorCode, getErrorMessage } from '../stores/errorMessage';
import { createCoalescedTask } from '../utils/coalescedTask';
import { createThrottle, type Throttle } from '../utils/throttle';
import { useStores } from './useStores';

const MIN_RELOAD_INTERVAL_MS = SECOND_MS;

export interface LoadState {
  /** True once the current `load` function has succeeded. */
  isLoaded: boolean;
  /** The message of the last attempt's failure. */
  error: string | null;
  isNotFound: boolean;
  retry: () => void;
}

interface Outcome {
  load: unknown;
  isLoaded: boolean;
  failure: unknown;
}

/**
 * Runs `load`, which must be memoized, while the screen is focused: at first, after each reload of
 * the shared data, and when `version` changes.
 */
export const useLoad = (load: () => Promise<unknown>, version?: unknown): LoadState => {
  const isFocused = useIsFocused();
  const reloadCount = useStore(useStores().connection, state => state.reloadCount);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const throttleRef = useRef<Throttle | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const recordOutcome = (failure: unknown) => {
      if (isCurrent) {
        setOutcome(previous => {
          const wasLoaded = previous?.load === load && previous.isLoaded;
          return { load, failure, isLoaded: wasLoaded || failure === null };
        });
      }
    };
    const runLoad = createCoalescedTask(async () => {
      if (isCurrent) {
        await load().then(() => recordOutcome(null), recordOutcome);
      }
    });
    const throttle = createThrottle(() => void runLoad(), MIN_RELOAD_INTERVAL_MS);
    throttleRef.current = throttle;
    return () => {
      isCurrent = false;
      throttle.cancel();
    };
  }, [load]);

  useEffect(() => {
    if (isFocused) {
      throttleRef.current?.trigger();
    }
  }, [load, isFocused, reloadCount, version]);

  const current = outcome?.load === load ? outcome : null;
  return {
    isLoaded: current?.isLoaded ?? false,
    error: current?.failure ? getErrorMessage(current.failure) : null,
    isNotFound: getErrorCode(current?.failure) === 'notFound',
    retry: () => {
      setOutcome(current && { ...current, failure: null });
      throttleRef.current?.trigger();
    },
  };
};
