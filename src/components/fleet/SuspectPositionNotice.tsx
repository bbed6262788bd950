import { formatCoordinates, type TimeMode, type Vessel } from '@headland/contract';
import { formatAge, formatDateTime } from '../../utils/time';
import { Notice } from '../common';

interface SuspectPositionNoticeProps {
  vessel: Vessel;
  nowMs: number;
  timeMode: TimeMode;
}

export const SuspectPositionNotice = ({ vessel, nowMs, timeMode }: SuspectPositionNoticeProps) => {
  const { position, trustedPosition: trusted } = vessel;
  if (!position?.suspect) {
    return null;
  }
  const detail = trusted
    ? `Last trusted fix: ${formatCoordinates(trusted)}, ${formatAge(trusted.at, nowMs)} ` +
      `(${formatDateTime(trusted.at, timeMode)})`
    : undefined;
  return <Notice tone="warning" message="Position suspect" detail={detail} />;
};
