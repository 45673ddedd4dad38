export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  screen: 16,
  card: 14,
  gap: 12,
};

export const radii = { control: 12, card: 16, hero: 20, sheet: 24, pill: 999 };

export const heights = {
  header: 56,
  button: 52,
  input: 48,
  fab: 52,
  tabBar: 50,
  touchTarget: 44,
};

/** On a tablet, a single column of content stops growing at these widths. */
export const maxWidths = { content: 640, toast: 520, auth: 460 };

export const shadows = {
  card: '0 2px 8px #1e1b4b0a',
  toast: '0 8px 24px #1e1b4b24',
  primary: '0 4px 12px #5b44e03d',
};

export const durationsMs = {
  press: 100,
  message: 150,
  indicator: 180,
  exit: 200,
  pan: 240,
  enter: 300,
  pulse: 1000,
  toast: 4000,
};
