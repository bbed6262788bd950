import { formatCoordinates, formatDirection } from '@headland/contract';
import type { SimulatedFix } from './shipSimulation';

/** Composes a simulated bridge's answer to a message from shore. */
export const composeChatReply = (shoreBody: string, fix: SimulatedFix | null): string =>
  fix && /status|position|where/i.test(shoreBody)
    ? `Bridge here. We are at ${formatCoordinates(fix)}, course ${formatDirection(fix.cogDeg)}. All crew accounted for.`
    : 'Bridge here. Received and understood. The Master is informed.';
