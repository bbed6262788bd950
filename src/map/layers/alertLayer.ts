import type { Alert, Coordinates } from '@headland/contract';
import { MARKER_PRIORITY } from '../mapTheme';
import type { MapLayer } from '../scene';

export const getAlertPosition = ({ lat, lon }: Alert): Coordinates | null =>
  lat === null || lon === null ? null : { lat, lon };

export const buildAlertLayer = (position: Coordinates, label?: string): MapLayer => ({
  markers: [
    {
      id: 'alert',
      ...position,
      icon: 'alertPosition',
      priority: MARKER_PRIORITY.emergency,
      crowding: 'keep',
      label,
      accessibilityLabel: 'Alert position',
      isPressable: false,
    },
  ],
});
