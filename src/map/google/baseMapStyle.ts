import type { MapStyleElement } from 'react-native-maps';
import { colors } from '../../styles';
import { BASE_MAP_COLORS } from '../mapTheme';

/** Keeps coasts, borders and place names, and hides what only matters ashore. */
export const BASE_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: BASE_MAP_COLORS.water }] },
  { featureType: 'landscape', elementType: 'geometry', stylers: [{ color: BASE_MAP_COLORS.land }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: BASE_MAP_COLORS.border }],
  },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];
