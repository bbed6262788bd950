import { useState } from 'react';
import { getErrorMessage } from '../stores/errorMessage';

/** Runs an asynchronous action of the user, and tracks its progress and its error message. */
export const useAction = <Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) => {
  const [pendingCount, setPendingCount] = useState(0);
  const [error, setError] = useState<string | null>(null);

  const run = (...args: Args): void => {
    setError(null);
    setPendingCount(count => count + 1);
    void action(...args)
      .catch((cause: unknown) => setError(getErrorMessage(cause)))
      .finally(() => setPendingCount(count => count - 1));
  };

  return { run, isPending: pendingCount > 0, error };
};
