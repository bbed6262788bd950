import { FRESHNESS_LABELS, type Freshness } from '../../utils/freshness';
import { Badge } from '../common';

interface FreshnessBadgeProps {
  freshness: Freshness;
}

export const FreshnessBadge = ({ freshness }: FreshnessBadgeProps) => (
  <Badge label={FRESHNESS_LABELS[freshness]} fill={freshness} />
);
