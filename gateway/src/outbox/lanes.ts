import { isUrgentKind, type UplinkRecord } from '@headland/contract';

/** The outbox's first-in, first-out queues, from the highest priority to the lowest. */
export const LANES = ['emergency', 'urgent', 'latestFix', 'voyage', 'history', 'ais'] as const;
export type Lane = (typeof LANES)[number];

export const URGENT_LANES: readonly Lane[] = ['emergency', 'urgent'];

/** The lanes that a full outbox drops records from, in that order. */
export const SHEDDABLE_LANES: readonly Lane[] = ['ais', 'history'];

/** An alert and its clear have the same type, so they share a lane and keep their order. */
export const selectLane = (record: UplinkRecord): Lane => {
  if (isUrgentKind(record.kind)) {
    return 'type' in record && record.type === 'emergency' ? 'emergency' : 'urgent';
  }
  switch (record.kind) {
    case 'position':
      return 'latestFix';
    case 'voyage':
    case 'chart':
      return 'voyage';
    case 'aisTarget':
      return 'ais';
    default:
      return 'history';
  }
};
