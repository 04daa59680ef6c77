const brand = {
  gold: '#F5B83D',
  onGold: '#1F1600',
  onHeader: '#FFFFFF',
  onHeaderQuiet: '#C9D8E8',
  doneOnHeader: '#7BE0A3',
  headerWell: 'rgba(255, 255, 255, 0.12)',
  viewer: '#000000',
  scrim: 'rgba(6, 14, 24, 0.66)',
};

export const schemes = {
  light: {
    colors: {
      ...brand,
      header: '#0A3D6E',
      primary: '#0A3D6E',
      onPrimary: '#FFFFFF',
      page: '#F3F5F8',
      card: '#FFFFFF',
      border: '#E2E6EC',
      outline: '#7C8696',
      text: '#111827',
      quiet: '#4B5563',
      danger: '#B42318',
      onDanger: '#FFFFFF',
      toast: '#263445',
    },
    tones: {
      blue: { tint: '#DCEAFB', text: '#123F73', solid: '#2F74C0' },
      amber: { tint: '#FDEFC8', text: '#6B4300', solid: '#D9930D' },
      green: { tint: '#D9F2E1', text: '#14532D', solid: '#238B4F' },
      red: { tint: '#FDE2DF', text: '#8F1D14', solid: '#D6392C' },
      grey: { tint: '#E7EAEF', text: '#374151', solid: '#8A94A3' },
    },
  },
  dark: {
    colors: {
      ...brand,
      header: '#10243B',
      primary: '#8DBDF0',
      onPrimary: '#06213D',
      page: '#0F141B',
      card: '#1A212B',
      border: '#2E3846',
      outline: '#748092',
      text: '#F3F4F6',
      quiet: '#A7B0BD',
      danger: '#FF9C92',
      onDanger: '#45100B',
      toast: '#3A4A5F',
    },
    tones: {
      blue: { tint: '#17365A', text: '#B9D7F9', solid: '#5B9DE4' },
      amber: { tint: '#4A3509', text: '#FAD67E', solid: '#F5B83D' },
      green: { tint: '#153F28', text: '#9BE3B5', solid: '#46B877' },
      red: { tint: '#571E19', text: '#FFB4AB', solid: '#F2695D' },
      grey: { tint: '#2E3846', text: '#D9DEE6', solid: '#748092' },
    },
  },
};

export const scales = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { control: 8, card: 12, pill: 999 },
  type: {
    caption: { fontSize: 12, lineHeight: 16 },
    small: { fontSize: 14, lineHeight: 20 },
    body: { fontSize: 15, lineHeight: 22 },
    heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
    title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
    display: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  },
  // Big enough for a thumb in a work glove.
  touch: 48,
  lift: '0 4px 12px rgba(6, 14, 24, 0.3)',
  column: { width: '100%', maxWidth: 680, alignSelf: 'center' },
  wideColumn: { width: '100%', maxWidth: 1280, alignSelf: 'center' },
};
