import type { LinkStatus } from '../../uplink/uplink';
import type { BadgeProps } from './components/Badge';

export const LINK_BADGES: Record<LinkStatus['state'], BadgeProps> = {
  connecting: { tone: 'neutral', label: 'Connecting to shore' },
  connected: { tone: 'good', label: 'Connected to shore' },
  disconnected: { tone: 'warning', label: 'No link to shore' },
  keyRefused: { tone: 'alarm', label: 'Key refused' },
};
