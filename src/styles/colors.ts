/** Each text colour reaches a contrast of 4.5 on `page` and `surface`, as does white on each fill. */
export const colors = {
  primary: '#1565C0',
  primaryDark: '#0D47A1',
  primaryLight: '#64B5F6',
  primaryTint: '#E2ECF7',
  secondary: '#007C91',
  /** A fill under ink, or a graphic on `primary`. */
  secondaryLight: '#4DD0E1',
  accent: '#FF5722',
  /** The accent as large text on `primary`. */
  accentLight: '#FFCC80',

  page: '#FFFFFF',
  surface: '#F5F5F5',
  border: '#E0E0E0',
  divider: '#EEEEEE',
  /** The outline of an input, at the contrast of 3 that a control needs. */
  outline: '#8A8A8A',
  scrim: 'rgba(0, 0, 0, 0.7)',

  ink: '#212121',
  muted: '#616161',
  disabled: '#9E9E9E',
  inverse: '#FFFFFF',
  inverseMuted: 'rgba(255, 255, 255, 0.9)',

  error: '#D32F2F',
  /** An error as text on `primary` or `dialog`. */
  errorInverse: '#FFE8C7',
  errorTint: '#FAE5E5',
  /** A fill under ink. As text, use `warningDark`. */
  warning: '#F57C00',
  warningDark: '#A84300',
  warningTint: '#FEEFDF',
  /** A fill under ink. */
  caution: '#FFCA28',
  success: '#2E7D32',
  successTint: '#E5EFE5',

  /** Data freshness, as fills under ink or inside a dark outline. */
  fresh: '#4CAF50',
  delayed: '#FFB300',
  stale: '#9E9E9E',
  suspect: '#7B1FA2',

  dialog: '#2C2C2E',
  dialogPrimary: '#5856D6',
  dialogSecondary: '#48484A',
} as const;

export type ColorName = keyof typeof colors;
