import type { ViewStyle } from 'react-native';

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.18)' },
  floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)' },
  sheet: { boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.12)' },
} as const satisfies Record<string, ViewStyle>;
