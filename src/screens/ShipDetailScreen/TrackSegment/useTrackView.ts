import { DEFAULT_TRACK_HOURS, type Position } from '@headland/contract';
import { useState } from 'react';
import type { LayerName, LayerVisibility } from './LayerToggles';

export type CameraSubject = 'track' | 'vessel' | 'route';

/** A fix of the track, an AIS target, or neither. */
interface Selection {
  fix?: Position;
  mmsi?: string;
}

const ALL_VISIBLE: LayerVisibility = { track: true, ais: true, route: true, chart: true };

/** Holds what the user has chosen to see on a vessel's map. */
export const useTrackView = () => {
  const [hours, setHours] = useState(DEFAULT_TRACK_HOURS);
  const [visibility, setVisibility] = useState(ALL_VISIBLE);
  const [lastChosenLayer, setLastChosenLayer] = useState<LayerName>('track');
  const [selection, setSelection] = useState<Selection>({});
  const [cameraSubject, setCameraSubject] = useState<CameraSubject>('track');
  const [cameraRequestId, setCameraRequestId] = useState(0);

  const clearSelection = () => setSelection({});

  const setLayerVisible = (name: LayerName, isVisible: boolean) => {
    setVisibility({ ...visibility, [name]: isVisible });
    setLastChosenLayer(name);
    clearSelection();
  };

  const showSubject = (subject: CameraSubject) => {
    setCameraSubject(subject);
    setCameraRequestId(cameraRequestId + 1);
    clearSelection();
  };

  const changeHours = (nextHours: number) => {
    setHours(nextHours);
    setLayerVisible('track', true);
    showSubject('track');
  };

  return {
    hours,
    visibility,
    lastChosenLayer,
    selection,
    cameraSubject,
    cameraRequestId,
    changeHours,
    toggleLayer: (name: LayerName) => setLayerVisible(name, !visibility[name]),
    setSelection,
    clearSelection,
    showSubject,
  };
};

export type TrackView = ReturnType<typeof useTrackView>;
