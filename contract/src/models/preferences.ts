import * as v from 'valibot';
import type { AlertType } from './alert';

export const PreferencesSchema = v.object({
  notifyEmergency: v.boolean(),
  notifyCrossTrack: v.boolean(),
  notifyBam: v.boolean(),
  notifySilent: v.boolean(),
  speedUnit: v.picklist(['kn', 'kmh']),
  timeMode: v.picklist(['utc', 'local']),
});
export type Preferences = v.InferOutput<typeof PreferencesSchema>;
export type SpeedUnit = Preferences['speedUnit'];
export type TimeMode = Preferences['timeMode'];

export const DEFAULT_PREFERENCES: Preferences = {
  notifyEmergency: true,
  notifyCrossTrack: true,
  notifyBam: false,
  notifySilent: true,
  speedUnit: 'kn',
  timeMode: 'utc',
};

/** The preference that turns each alert type's notifications on and off. */
export const NOTIFY_PREFERENCE = {
  emergency: 'notifyEmergency',
  crossTrack: 'notifyCrossTrack',
  bam: 'notifyBam',
  silent: 'notifySilent',
} as const satisfies Record<AlertType, keyof Preferences>;
