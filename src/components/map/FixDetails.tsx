import {
  formatCoordinates,
  formatDirection,
  formatSpeed,
  type Position,
  type Preferences,
} from '@headland/contract';
import { formatDateTime } from '../../utils/time';
import { ReadoutColumns } from './ReadoutColumns';
import { SelectionHeader } from './SelectionHeader';

interface FixDetailsProps {
  fix: Position;
  preferences: Preferences;
  onClose: () => void;
}

export const FixDetails = ({ fix, preferences, onClose }: FixDetailsProps) => (
  <>
    <SelectionHeader
      title={formatDateTime(fix.at, preferences.timeMode)}
      subtitle={formatCoordinates(fix)}
      onClose={onClose}
    />
    <ReadoutColumns
      readouts={{
        Speed: formatSpeed(fix.sogKn, preferences.speedUnit),
        Course: formatDirection(fix.cogDeg),
        Heading: formatDirection(fix.headingDeg),
        ...(fix.suspect && { Position: 'Suspect' }),
      }}
    />
  </>
);
