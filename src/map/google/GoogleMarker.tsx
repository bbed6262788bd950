import { memo, useRef } from 'react';
import { Platform } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import type { MarkerIcon } from '../icons/markerArt';
import { listMarkerIcons } from '../icons/markerParts';
import type { SceneMarker } from '../scene';
import { toLatLng } from './latLng';
import { MARKER_IMAGES } from './markerImages';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** The first z-index of a priority is for labels, and the others for a marker's parts. */
export const Z_INDEXES_PER_PRIORITY = 10;

/** Android reads only `image`. On iOS `image` makes a view for each marker, and `icon` does not. */
const getImageProps = (icon: MarkerIcon) =>
  Platform.OS === 'ios' ? { icon: MARKER_IMAGES[icon] } : { image: MARKER_IMAGES[icon] };

/** Draws a marker as one bundled image for each of its parts. */
export const GoogleMarker = memo((marker: SceneMarker) => {
  const mainIconRef = useRef<MapMarker>(null);
  // Screen readers announce `title`. It also opens an info window, which our own card replaces.
  const mainIconProps = {
    ref: mainIconRef,
    rotation: marker.rotationDeg ?? 0,
    title: marker.accessibilityLabel,
    onPress: () => mainIconRef.current?.hideCallout(),
  };

  return listMarkerIcons(marker).map((icon, index) => {
    const zIndex = marker.priority * Z_INDEXES_PER_PRIORITY + 1 + index;
    return (
      <Marker
        // Android applies `zIndex` only when it creates a marker.
        key={zIndex}
        identifier={marker.id}
        coordinate={toLatLng(marker)}
        anchor={CENTER_ANCHOR}
        flat
        opacity={marker.opacity ?? 1}
        zIndex={zIndex}
        tappable={marker.isPressable}
        tracksViewChanges={false}
        stopPropagation
        {...getImageProps(icon)}
        {...(icon === marker.icon && mainIconProps)}
      />
    );
  });
});
