import { UNKNOWN_VALUE, type TimeMode, type Voyage } from '@headland/contract';
import moment from 'moment';

/** An ISO 8601 time or epoch milliseconds. */
type Instant = string | number;

export const toZonedMoment = (instant: Instant, timeMode: TimeMode): moment.Moment =>
  timeMode === 'utc' ? moment.utc(new Date(instant)) : moment(new Date(instant));

/** Formats the zone in force at `instant` as `UTC`, `UTC+9` or `UTC−3:30`. */
export const formatZone = (instant: Instant, timeMode: TimeMode): string => {
  const offsetMinutes = toZonedMoment(instant, timeMode).utcOffset();
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const offset = moment.duration(Math.abs(offsetMinutes), 'minutes');
  const minutes = offset.minutes() === 0 ? '' : `:${offset.minutes()}`;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${offset.hours()}${minutes}`;
};

/** Formats `03:07`. The caller shows the zone beside it. */
export const formatClock = (instant: Instant, timeMode: TimeMode): string =>
  toZonedMoment(instant, timeMode).format('HH:mm');

/** Formats `03:07 UTC`. */
export const formatTime = (instant: Instant, timeMode: TimeMode): string =>
  `${formatClock(instant, timeMode)} ${formatZone(instant, timeMode)}`;

/** Formats `8 Jan 2027`. */
export const formatDate = (instant: Instant, timeMode: TimeMode): string =>
  toZonedMoment(instant, timeMode).format('D MMM YYYY');

/** Formats `8 Jan 2027, 03:07 UTC`. */
export const formatDateTime = (instant: Instant, timeMode: TimeMode): string =>
  `${formatDate(instant, timeMode)}, ${formatTime(instant, timeMode)}`;

export const isSameDay = (first: Instant, second: Instant, timeMode: TimeMode): boolean =>
  toZonedMoment(first, timeMode).isSame(toZonedMoment(second, timeMode), 'day');

/** Formats the age of `at` as `1 h 30 m ago`, rounded down. */
export const formatAge = (at: string, nowMs: number): string => {
  const age = moment.duration(nowMs - Date.parse(at));
  if (age.asMinutes() < 1) {
    return 'just now';
  }
  if (age.asHours() < 1) {
    return `${age.minutes()} m ago`;
  }
  if (age.asDays() < 1) {
    return `${age.hours()} h ${age.minutes()} m ago`;
  }
  return `${Math.floor(age.asDays())} d ${age.hours()} h ago`;
};

export const isEtaOverdue = (voyage: Voyage | null, nowMs: number): boolean =>
  voyage !== null && voyage.active && voyage.eta !== null && Date.parse(voyage.eta) < nowMs;

export const formatEta = (voyage: Voyage | null, nowMs: number, timeMode: TimeMode): string => {
  if (!voyage?.eta) {
    return UNKNOWN_VALUE;
  }
  return isEtaOverdue(voyage, nowMs) ? 'overdue' : formatDateTime(voyage.eta, timeMode);
};
