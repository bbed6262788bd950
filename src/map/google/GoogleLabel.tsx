import { memo, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import { LABEL_STYLE } from '../mapTheme';
import type { SceneLabel } from '../scene';
import { Z_INDEXES_PER_PRIORITY } from './GoogleMarker';
import { toLatLng } from './latLng';

/** The edge of the label's view that touches the coordinate, and the padding on that edge. */
const SIDE_LAYOUTS = {
  below: { anchor: { x: 0.5, y: 0 }, padding: 'paddingTop' },
  above: { anchor: { x: 0.5, y: 1 }, padding: 'paddingBottom' },
  right: { anchor: { x: 0, y: 0.5 }, padding: 'paddingLeft' },
  left: { anchor: { x: 1, y: 0.5 }, padding: 'paddingRight' },
} as const;

/** Changes with everything that a rasterized label cannot change. */
export const getLabelKey = ({ markerId, side, offset, priority, text }: SceneLabel): string =>
  [markerId, side, offset, priority, text].join();

/**
 * Draws a label as a view that the map rasterizes once, after layout, and from then on only moves.
 */
export const GoogleLabel = memo((label: SceneLabel) => {
  const markerRef = useRef<MapMarker>(null);
  const { anchor, padding } = SIDE_LAYOUTS[label.side];
  return (
    <Marker
      ref={markerRef}
      identifier={label.markerId}
      coordinate={toLatLng(label)}
      anchor={anchor}
      zIndex={label.priority * Z_INDEXES_PER_PRIORITY}
      tappable={label.isPressable}
      tracksViewChanges={false}
      stopPropagation
    >
      <View
        collapsable={false}
        style={{ [padding]: label.offset }}
        onLayout={() => markerRef.current?.redraw()}
      >
        <Text style={styles.text} numberOfLines={1} allowFontScaling={false}>
          {label.text}
        </Text>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  text: { ...LABEL_STYLE, overflow: 'hidden' },
});
