import { DAY_MS } from '@headland/contract';
import { formatDate } from './time';
import { formatCount } from './units';

const WARNING_DAYS = 30;

/** Counts the days from today to the agreement's last UTC day. Negative once it has ended. */
export const countAgreementDays = (validUntil: string, nowMs: number): number =>
  Date.parse(validUntil) / DAY_MS - Math.floor(nowMs / DAY_MS);

/** Formats the warning shown in an agreement's last 30 days, and returns null before them. */
export const formatAgreementWarning = (validUntil: string, nowMs: number): string | null => {
  const dayCount = countAgreementDays(validUntil, nowMs);
  if (dayCount > WARNING_DAYS) {
    return null;
  }
  const remaining = dayCount <= 0 ? 'today' : `in ${formatCount(dayCount, 'day')}`;
  return `Your service agreement ends ${remaining}, on ${formatDate(validUntil, 'utc')} (UTC).`;
};
