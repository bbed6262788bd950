import { truncateText } from '@headland/contract';
import { computeMarkerRadius } from '../icons/markerParts';
import { ATTRIBUTION_SIZE, LABEL_STYLE, MARKER_PRIORITY } from '../mapTheme';
import type { LabelSide, MapViewport, SceneLabel, SceneMarker } from '../scene';
import {
  containsBox,
  containsPoint,
  createBox,
  createProjection,
  getClearArea,
  intersectsBox,
  type ScreenBox,
  type ScreenPoint,
} from './projection';

/** On Android each label is a bitmap of its own. */
const MAX_LABEL_COUNT = 30;
const MAX_LABEL_LENGTH = 22;
const LABEL_HEIGHT = LABEL_STYLE.lineHeight + 2 * LABEL_STYLE.paddingVertical;
const LABEL_GAP = 2;
const SIDES_BY_PREFERENCE: LabelSide[] = ['below', 'above', 'right', 'left'];
const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';

const shortenLabel = (label: string): string => {
  const text = truncateText(label, MAX_LABEL_LENGTH);
  return text === label ? text : `${text.trimEnd()}…`;
};

const estimateCharacterEms = (character: string): number => {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) {
    return 1.05;
  }
  return character === character.toLowerCase() ? 0.54 : 0.7;
};

const estimateLabelWidth = (text: string): number => {
  const ems = Array.from(text).reduce((sum, character) => sum + estimateCharacterEms(character), 0);
  return ems * LABEL_STYLE.fontSize + 2 * LABEL_STYLE.paddingHorizontal;
};

const listLabelBoxes = ({ x, y }: ScreenPoint, offset: number, width: number) => {
  const centers: Record<LabelSide, ScreenPoint> = {
    below: { x, y: y + offset + LABEL_HEIGHT / 2 },
    above: { x, y: y - offset - LABEL_HEIGHT / 2 },
    right: { x: x + offset + width / 2, y },
    left: { x: x - offset - width / 2, y },
  };
  return SIDES_BY_PREFERENCE.map(side => ({
    side,
    box: createBox(centers[side], width + LABEL_GAP, LABEL_HEIGHT + LABEL_GAP),
  }));
};

const isClearOf = (box: ScreenBox, obstacles: ScreenBox[]): boolean =>
  !obstacles.some(obstacle => intersectsBox(box, obstacle));

const getAttributionBox = ({ left, bottom }: ScreenBox): ScreenBox => ({
  left,
  top: bottom - ATTRIBUTION_SIZE.height,
  right: left + ATTRIBUTION_SIZE.width,
  bottom,
});

/**
 * Gives each marker in view, by priority, the first side where its label covers no marker and no
 * other label. A marker that lies under another gets none, since it would seem to name that one.
 * Only the label of a selection or an emergency is exempt, and may cover other markers.
 * No label enters the `bottomClearance` points above the bottom inset, where controls float.
 */
export const layOutLabels = (
  markers: readonly SceneMarker[],
  viewport: MapViewport,
  bottomClearance = 0,
): SceneLabel[] => {
  const project = createProjection(viewport);
  const clearArea = getClearArea(viewport);
  const entries = markers
    .map(marker => ({ marker, point: project(marker), radius: computeMarkerRadius(marker) }))
    .sort((first, second) => second.marker.priority - first.marker.priority);
  const markerBoxes = entries.map(({ point, radius }) => createBox(point, 2 * radius));

  const labels: SceneLabel[] = [];
  const controlsBox = { ...clearArea, top: clearArea.bottom - bottomClearance };
  const textBoxes = [getAttributionBox(clearArea), controlsBox];
  for (const [index, { marker, point, radius }] of entries.entries()) {
    if (!marker.label || labels.length === MAX_LABEL_COUNT || !containsPoint(clearArea, point)) {
      continue;
    }
    const isExempt = marker.priority >= MARKER_PRIORITY.selected;
    const isCovered = markerBoxes.findIndex(box => containsPoint(box, point)) < index;
    if (isCovered && !isExempt) {
      continue;
    }
    const text = shortenLabel(marker.label);
    const offset = radius + LABEL_GAP;
    const candidates = listLabelBoxes(point, offset, estimateLabelWidth(text)).filter(
      ({ box }) => containsBox(clearArea, box) && isClearOf(box, textBoxes),
    );
    const findSideClearOf = (obstacles: ScreenBox[]) =>
      candidates.find(({ box }) => isClearOf(box, obstacles));
    const fallback = isExempt
      ? (findSideClearOf(markerBoxes.slice(0, index)) ?? candidates[0])
      : undefined;
    const candidate = findSideClearOf(markerBoxes) ?? fallback;
    if (candidate) {
      const { id, lat, lon, isPressable } = marker;
      labels.push({
        markerId: id,
        lat,
        lon,
        text,
        side: candidate.side,
        offset,
        priority: isExempt ? marker.priority : 0,
        isPressable,
      });
      textBoxes.push(candidate.box);
    }
  }
  return labels;
};
