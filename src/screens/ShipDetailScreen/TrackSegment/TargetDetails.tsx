import {
  computeBearingDeg,
  computeDistanceM,
  formatDirection,
  formatSpeed,
  type AisTarget,
  type Position,
} from '@headland/contract';
import { AppText } from '../../../components/common';
import { ReadoutColumns, SelectionHeader } from '../../../components/map';
import { usePreferences } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import { formatAge } from '../../../utils/time';
import { formatDistance } from '../../../utils/units';

interface TargetDetailsProps {
  target: AisTarget;
  ownFix: Position;
  onClose: () => void;
}

export const TargetDetails = ({ target, ownFix, onClose }: TargetDetailsProps) => {
  const { speedUnit } = usePreferences();
  const nowMs = useNow();
  return (
    <>
      <SelectionHeader
        title={target.name || 'Name unknown'}
        subtitle={`MMSI ${target.mmsi} · heard ${formatAge(target.at, nowMs)}`}
        onClose={onClose}
      />
      {ownFix.suspect && (
        <AppText variant="captionStrong" color="suspect">
          Range and bearing are from a suspect position.
        </AppText>
      )}
      <ReadoutColumns
        readouts={{
          Speed: formatSpeed(target.sogKn, speedUnit),
          Course: formatDirection(target.cogDeg),
          Range: formatDistance(computeDistanceM(ownFix, target)),
          Bearing: formatDirection(computeBearingDeg(ownFix, target)),
        }}
      />
    </>
  );
};
