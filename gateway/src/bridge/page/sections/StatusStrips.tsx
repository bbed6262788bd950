import { useEffect } from 'preact/hooks';
import type { Discard } from '../../../uplink/discardTracker';
import type { BridgeAlert } from '../../bridgeState';
import { formatCount, formatDiscardedKinds } from '../format';

interface StatusStripsProps {
  emergencies: BridgeAlert[];
  discards: Discard[];
  unreadCount: number;
  isUnreachable: boolean;
}

/** What needs an answer. It stays in view while the page scrolls. */
export const StatusStrips = ({
  emergencies,
  discards,
  unreadCount,
  isUnreachable,
}: StatusStripsProps) => {
  useEffect(() => {
    document.title = unreadCount > 0 ? `(${unreadCount}) Headland Bridge` : 'Headland Bridge';
  }, [unreadCount]);

  const [newest] = emergencies;
  return (
    <aside class="strips" aria-label="Needs attention" aria-live="assertive">
      {isUnreachable && (
        <p class="strip warning">
          No contact with the gateway. What you see may be out of date. Check its power and network.
        </p>
      )}
      {newest && (
        <a class="strip alarm" href="#emergency">
          {emergencies.length > 1 ? `${emergencies.length} emergencies` : 'Emergency'} ·{' '}
          {newest.text}
        </a>
      )}
      {discards.length > 0 && (
        <a class="strip warning" href="#link">
          Shore is refusing the ship’s {formatDiscardedKinds(discards)}
        </a>
      )}
      {unreadCount > 0 && (
        <a class="strip message" href="#chat">
          {formatCount(unreadCount, 'new message')} from shore
        </a>
      )}
    </aside>
  );
};
