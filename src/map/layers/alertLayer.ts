import type { Alert, Coordinates } from '@headland/contract';
import { MARKER_PRIORITY } from '../mapTheme';
import type { MapLayer } from '../scene';

export const getAlertPosition = ({ lat, lon }: Alert): Coordinates | null =>
  lat === null || lon === null ? null : { lat, lon };

/** Builds the marker of where `alert` was raised, or an empty layer if it has no position. */
export const buildAlertLayer = (alert: Alert, label: string): MapLayer => {
  const position = getAlertPosition(alert);
  if (!position) {
    return {};
  }
  return {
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
  };
};
