import { SECOND_MS } from '@headland/contract';
import { useEffect, useState } from 'preact/hooks';
import type { BridgeMessage, BridgeState } from '../../bridgeState';
import { fetchState, PasscodeRequiredError } from '../api';

type PageStatus = 'loading' | 'live' | 'unreachable' | 'locked';

const RETRY_DELAY_MS = SECOND_MS;

/** Follows the gateway's state by long polling, and keeps the last state while it is unreachable. */
export const useBridgeState = () => {
  const [status, setStatus] = useState<PageStatus>('loading');
  const [state, setState] = useState<BridgeState | null>(null);
  const [messages, setMessages] = useState<BridgeMessage[]>([]);
  const isLocked = status === 'locked';

  useEffect(() => {
    let isPolling = !isLocked;
    const pollState = async () => {
      let chatRevision = '';
      while (isPolling) {
        try {
          const nextState = await fetchState(chatRevision);
          chatRevision = nextState.chatRevision;
          setState(nextState);
          setMessages(previous => nextState.messages ?? previous);
          setStatus('live');
        } catch (error) {
          setStatus(error instanceof PasscodeRequiredError ? 'locked' : 'unreachable');
          await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
        }
      }
    };
    void pollState();
    return () => {
      isPolling = false;
    };
  }, [isLocked]);

  return { status, state, messages, restartPolling: () => setStatus('loading') };
};
