import { wrap180 } from '@headland/contract';
import { Map as LeafletMap, type LatLng, type LatLngExpression } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { MAX_ZOOM, type MapCanvasProps } from '../../../src/map';
import { CoastlineLayer } from './coastlineLayer';

export const MIN_ZOOM = 0;

const shiftDown = (
  map: LeafletMap,
  point: LatLngExpression,
  pixels: number,
  zoom: number,
): LatLng => map.unproject(map.project(point, zoom).add([0, pixels]), zoom);

/** Creates a Leaflet map in `container` and connects its camera and events to `props`. */
export const useLeafletMap = (container: HTMLElement | null, props: MapCanvasProps) => {
  const { camera, insets, isInteractive } = props;
  const [map, setMap] = useState<LeafletMap | null>(null);
  const insetShift = (insets.top - insets.bottom) / 2;

  const applyCamera = useEffectEvent((target: LeafletMap) => {
    const { center, zoom } = camera;
    const mapCenter = shiftDown(target, [center.lat, center.lon], -insetShift, zoom);
    target.invalidateSize({ pan: false }).setView(mapCenter, zoom, { animate: false });
  });
  const reportCamera = useEffectEvent((target: LeafletMap) => {
    const zoom = target.getZoom();
    const { lat, lng } = shiftDown(target, target.getCenter(), insetShift, zoom);
    props.onCameraChange({ center: { lat, lon: wrap180(lng) }, zoom });
  });
  const reportGesture = useEffectEvent(() => props.onGestureStart());
  const reportPress = useEffectEvent(({ lat, lng }: LatLng) =>
    props.onMapPress({ lat, lon: wrap180(lng) }),
  );

  useEffect(() => {
    if (!container) {
      return;
    }
    const created = new LeafletMap(container, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 30,
      zoomControl: false,
      attributionControl: false,
      zoomAnimation: false,
      fadeAnimation: false,
      trackResize: false,
      keyboard: isInteractive,
    });
    created.addLayer(new CoastlineLayer());
    created.on('moveend', () => reportCamera(created));
    created.on('dragstart dblclick keydown', () => reportGesture());
    created.on('click', ({ latlng, originalEvent }) => {
      if (!(originalEvent.target instanceof HTMLButtonElement)) {
        reportPress(latlng);
      }
    });
    const handleWheel = () => reportGesture();
    container.addEventListener('wheel', handleWheel, { passive: true });
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight > 0) {
        created.invalidateSize();
      }
    });
    resizeObserver.observe(container);
    applyCamera(created);
    setMap(created);
    return () => {
      resizeObserver.disconnect();
      container.removeEventListener('wheel', handleWheel);
      created.remove();
    };
  }, [container, isInteractive]);

  useEffect(() => {
    // As on a phone, the camera moves after the render that requested it.
    const timer = setTimeout(() => map && applyCamera(map));
    return () => clearTimeout(timer);
  }, [map, camera]);

  useEffect(() => {
    const timer = setTimeout(() => map && reportCamera(map));
    return () => clearTimeout(timer);
  }, [map, insets]);

  return map;
};
