export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { sm: 4, md: 8, lg: 12, sheet: 20, round: 999 } as const;

export const sizes = {
  /** The smallest side of anything that can be tapped. */
  touchTarget: 44,
  disc: 48,
  icon: 24,
  smallIcon: 20,
  stripe: 4,
  tabBar: 60,
  /** On a tablet, content stays in a centred column of this width. */
  contentMaxWidth: 720,
} as const;
