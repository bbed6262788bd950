import { memo, type CSSProperties } from 'react';
import {
  LABEL_STYLE,
  listMarkerIcons,
  MARKER_ART,
  type MarkerIcon,
  type SceneLabel,
  type SceneMarker,
} from '../../../src/map';
import { LeafletAnchor, type LeafletView } from './LeafletAnchor';

interface LeafletMarkerProps extends SceneMarker, LeafletView {
  onPress: (markerId: string) => void;
}

const getImageUrl = (icon: MarkerIcon): string =>
  new URL(`../../../assets/images/markers/${icon}@3x.png`, import.meta.url).href;

const getCenteredStyle = (icon: MarkerIcon): CSSProperties => {
  const { size } = MARKER_ART[icon];
  return {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: size,
    height: size,
    margin: -size / 2,
  };
};

export const LeafletMarker = memo(({ map, centerLon, onPress, ...marker }: LeafletMarkerProps) => {
  const { lat, lon, priority, rotationDeg = 0 } = marker;
  const attributes = {
    'aria-label': marker.accessibilityLabel,
    'data-testid': 'map-marker',
    'data-icon': marker.icon,
    'data-rotation': rotationDeg,
    'data-ring': marker.ring,
    'data-badge': marker.badge,
    'data-lat': lat,
    'data-lon': lon,
  };
  const style = { ...getCenteredStyle(marker.icon), opacity: marker.opacity };
  const images = listMarkerIcons(marker).map(icon => (
    <img
      key={icon}
      src={getImageUrl(icon)}
      alt=""
      style={{
        ...getCenteredStyle(icon),
        rotate: icon === marker.icon ? `${rotationDeg}deg` : undefined,
        pointerEvents: 'none',
      }}
    />
  ));

  return (
    <LeafletAnchor map={map} centerLon={centerLon} lat={lat} lon={lon} priority={priority}>
      {marker.isPressable ? (
        <button
          {...attributes}
          style={{ ...style, ...styles.button }}
          onClick={() => onPress(marker.id)}
        >
          {images}
        </button>
      ) : (
        <div {...attributes} role="img" style={{ ...style, pointerEvents: 'none' }}>
          {images}
        </div>
      )}
    </LeafletAnchor>
  );
});

export const LeafletLabel = memo(
  ({ map, centerLon, lat, lon, text, side, offset }: SceneLabel & LeafletView) => {
    const translate = {
      below: `-50% ${offset}px`,
      above: `-50% calc(-100% - ${offset}px)`,
      right: `${offset}px -50%`,
      left: `calc(-100% - ${offset}px) -50%`,
    }[side];
    return (
      <LeafletAnchor map={map} centerLon={centerLon} lat={lat} lon={lon} priority={0}>
        <span data-testid="map-label" aria-hidden style={{ ...styles.label, translate }}>
          {text}
        </span>
      </LeafletAnchor>
    );
  },
);

const { paddingHorizontal, paddingVertical, lineHeight, ...labelStyle } = LABEL_STYLE;

const styles = {
  button: { padding: 0, border: 0, borderRadius: '50%', background: 'none', cursor: 'pointer' },
  label: {
    ...labelStyle,
    position: 'absolute',
    padding: `${paddingVertical}px ${paddingHorizontal}px`,
    lineHeight: `${lineHeight}px`,
    whiteSpace: 'nowrap',
    pointerEvents: 'none',
  },
} satisfies Record<string, CSSProperties>;
