import type { BridgeState } from '../../bridgeState';
import { Badge } from '../components/Badge';
import { formatDateTime } from '../format';
import { useNightMode } from '../hooks/useNightMode';
import { LINK_BADGES } from '../linkBadges';

/** `state` is null while the page has no contact with the gateway. */
export const HeaderBand = ({ state }: { state: BridgeState | null }) => {
  const { isNight, toggleNight } = useNightMode();
  return (
    <header class="band">
      <div class="band-title">
        <h1>Headland Bridge</h1>
        <p>{state ? formatDateTime(state.shipTime) : 'Waiting for the gateway'}</p>
      </div>
      <div class="band-link" role="status">
        {state && <Badge {...LINK_BADGES[state.link.state]} />}
      </div>
      <button type="button" class="outlined" aria-pressed={isNight} onClick={toggleNight}>
        Night
      </button>
    </header>
  );
};
