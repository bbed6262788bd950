import { memo, type CSSProperties } from 'react';
import {
  LABEL_STYLE,
  listMarkerIcons,
  MARKER_ART,
  type MarkerIcon,
  type SceneLabel,
  type SceneMarker,
} from '../../../src/map';

/** A position in the pixels of Leaflet's marker pane. */
interface PanePosition {
  left: number;
  top: number;
}

interface LeafletMarkerProps extends SceneMarker, PanePosition {
  onPress: (markerId: string) => void;
}

/** The preview serves `assets/images` at its root. */
const getImageUrl = (icon: MarkerIcon): string => `/markers/${icon}@3x.png`;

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

export const LeafletMarker = memo(({ left, top, onPress, ...marker }: LeafletMarkerProps) => {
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
  const style = {
    ...getCenteredStyle(marker.icon),
    left,
    top,
    zIndex: priority,
    opacity: marker.opacity,
  };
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

  return marker.isPressable ? (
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
  );
});

export const LeafletLabel = memo(
  ({ left, top, text, side, offset, priority }: SceneLabel & PanePosition) => {
    const translate = {
      below: `-50% ${offset}px`,
      above: `-50% calc(-100% - ${offset}px)`,
      right: `${offset}px -50%`,
      left: `calc(-100% - ${offset}px) -50%`,
    }[side];
    return (
      <span
        data-testid="map-label"
        aria-hidden
        style={{ ...styles.label, left, top, zIndex: priority, translate }}
      >
        {text}
      </span>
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
