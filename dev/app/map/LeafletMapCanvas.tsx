import 'leaflet/dist/leaflet.css';
import { useState, type CSSProperties } from 'react';
import { BASE_MAP_COLORS, type MapCanvasProps } from '../../../src/map';
import { colors, fonts, spacing } from '../../../src/styles';
import { LeafletScene } from './LeafletScene';
import { MIN_ZOOM, useLeafletMap } from './useLeafletMap';

/** The browser's stand-in for the Google map. */
export const LeafletMapCanvas = (props: MapCanvasProps) => {
  const { scene, insets, onMarkerPress } = props;
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const map = useLeafletMap(container, props);

  return (
    <>
      <div ref={setContainer} role="group" aria-label="Map" data-testid="map" style={styles.map} />
      <span style={{ ...styles.attribution, bottom: insets.bottom }}>Natural Earth</span>
      {map && <LeafletScene map={map} scene={scene} onMarkerPress={onMarkerPress} />}
    </>
  );
};

LeafletMapCanvas.minZoom = MIN_ZOOM;

const styles = {
  map: { position: 'absolute', inset: 0, zIndex: 0, background: BASE_MAP_COLORS.water },
  // Stands where Google's logo does on a phone.
  attribution: {
    position: 'absolute',
    margin: spacing.xs,
    font: `11px ${fonts.medium}`,
    color: colors.primaryDark,
    pointerEvents: 'none',
  },
} satisfies Record<string, CSSProperties>;
