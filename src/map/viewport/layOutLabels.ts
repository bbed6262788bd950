import { truncateText } from '@headland/contract';
import { computeMarkerRadius } from '../icons/markerParts';
import { LABEL_STYLE, MARKER_PRIORITY } from '../mapTheme';
import type { LabelSide, MapViewport, SceneLabel, SceneMarker } from '../scene';
import {
  containsPoint,
  createBox,
  createProjection,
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

/**
 * Gives each marker on screen, by priority, the first side where its label covers no marker and no
 * other label. Only the label of a selection or an emergency may lie under other markers.
 */
export const layOutLabels = (
  markers: readonly SceneMarker[],
  viewport: MapViewport,
): SceneLabel[] => {
  const { width, height, insets } = viewport;
  const project = createProjection(viewport);
  const screen = { left: 0, top: insets.top, right: width, bottom: height };
  const entries = markers
    .map(marker => ({ marker, point: project(marker), radius: computeMarkerRadius(marker) }))
    .filter(({ point }) => containsPoint(screen, point))
    .sort((first, second) => second.marker.priority - first.marker.priority);
  const markerBoxes = entries.map(({ point, radius }) => createBox(point, 2 * radius));

  const labels: SceneLabel[] = [];
  const labelBoxes: ScreenBox[] = [];
  for (const { marker, point, radius } of entries) {
    if (!marker.label || labels.length === MAX_LABEL_COUNT) {
      continue;
    }
    const text = shortenLabel(marker.label);
    const offset = radius + LABEL_GAP;
    const candidates = listLabelBoxes(point, offset, estimateLabelWidth(text)).filter(
      ({ box }) => box.left >= 0 && box.right <= width && isClearOf(box, labelBoxes),
    );
    const fallback = marker.priority >= MARKER_PRIORITY.selected ? candidates[0] : undefined;
    const candidate = candidates.find(({ box }) => isClearOf(box, markerBoxes)) ?? fallback;
    if (candidate) {
      const { id, lat, lon, isPressable } = marker;
      labels.push({ markerId: id, lat, lon, text, side: candidate.side, offset, isPressable });
      labelBoxes.push(candidate.box);
    }
  }
  return labels;
};
