import type { Coordinates } from '@headland/contract';
import type { LatLng } from 'react-native-maps';

export const toLatLng = ({ lat, lon }: Coordinates): LatLng => ({ latitude: lat, longitude: lon });

export const toCoordinates = ({ latitude, longitude }: LatLng): Coordinates => ({
  lat: latitude,
  lon: longitude,
});
