import { CleanupStack } from '../../../dev/cleanupStack';
import * as programs from '../../../dev/programs';

export { waitUntil } from '../../../dev/waitUntil';

export const cleanupStack = new CleanupStack();
export const addCleanup = (cleanup: () => unknown) => cleanupStack.addCleanup(cleanup);
export const runCleanups = () => cleanupStack.close();
export const createTemporaryDirectory = () => programs.createTemporaryDirectory(cleanupStack);
