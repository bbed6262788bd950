import { useEffect } from 'react';
import { Pressable, Text, View } from 'react-native';
import { listMarkerIcons, type MapCanvasProps } from '../../../src/map';

/**
 * Lists a scene as plain views, for screen tests. A marker holds one view for each of its images,
 * and a line or an area has its point count as its accessibility value. To press the map, call
 * `fireEvent(screen.getByTestId('map'), 'mapPress', { lat, lon })`.
 */
export const ListMapCanvas = ({ scene, camera, onCameraChange, onMarkerPress }: MapCanvasProps) => {
  useEffect(() => onCameraChange(camera), [camera, onCameraChange]);

  return (
    <View testID="map">
      {[...scene.areas, ...scene.lines].map(({ id, kind, points }) => (
        <View key={id} testID={`map-${kind}`} aria-valuenow={points.length} />
      ))}
      {scene.markers.map(marker => (
        <Pressable
          key={marker.id}
          testID="map-marker"
          role={marker.isPressable ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          onPress={marker.isPressable ? () => onMarkerPress(marker.id) : undefined}
        >
          {listMarkerIcons(marker).map(icon => (
            <View key={icon} testID={`map-icon-${icon}`} />
          ))}
        </Pressable>
      ))}
      {scene.labels.map(({ markerId, text }) => (
        <Text key={markerId} testID="map-label" aria-hidden>
          {text}
        </Text>
      ))}
    </View>
  );
};

ListMapCanvas.minZoom = 0;
