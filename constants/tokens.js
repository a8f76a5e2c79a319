/** Design tokens. LOOK.md describes how they are used. */

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const radii = { tile: 12, row: 16, card: 24, pill: 999 };
export const sizes = { touchTarget: 44, button: 52, row: 64, floatingButton: 56, bar: 10 };

export const fonts = {
  display: 'Poppins_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
};

/** Text variants. `maxScale` caps the system text size where the layout has a fixed width. */
export const typography = {
  countdown: { fontFamily: fonts.display, fontSize: 60, lineHeight: 72, maxScale: 1.3 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 38, maxScale: 1.2 },
  headline: { fontFamily: fonts.display, fontSize: 24, lineHeight: 32, maxScale: 1.4 },
  figure: { fontFamily: fonts.display, fontSize: 20, lineHeight: 28, maxScale: 1.6 },
  section: { fontFamily: fonts.display, fontSize: 18, lineHeight: 26, maxScale: 1.75 },
  initials: { fontFamily: fonts.display, fontSize: 16, lineHeight: 24, maxScale: 1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, maxScale: 2 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  legend: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, maxScale: 2 },
  tab: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, maxScale: 1.25 },
};

/** Colors that are the same in both appearances. */
export const accents = {
  yellow: '#F2B620',
  blue: '#5B7FEA',
  lavender: '#A46BE8',
  cyan: '#27B4C6',
  mint: '#43A047',
  red: '#D9344F',
  pine: '#256B2A',
  white: '#FFFFFF',
};

/** The tones that groups and stores are assigned. Pink is reserved for over budget. */
export const CARD_TONES = ['blue', 'yellow', 'lavender', 'mint', 'cyan'];

export const palettes = {
  light: {
    isDark: false,
    background: '#FFFFFF',
    surface: '#F4F6F3',
    control: '#F4F6F3',
    sheet: '#FFFFFF',
    border: '#E1E5E0',
    text: '#14201A',
    secondary: '#525D57',
    primary: '#256B2A',
    onPrimary: '#FFFFFF',
    danger: '#B71C1C',
    check: '#256B2A',
    track: 'rgba(20, 32, 26, 0.1)',
    scrim: 'rgba(0, 0, 0, 0.4)',
    countdown: '#9BE8F0',
    lock: '#FFDE1A',
    lockKey: '#FFF5BA',
    lockDanger: '#8E1212',
    snackbar: '#14201A',
    onSnackbar: '#FFFFFF',
    snackbarAction: '#8BDB8F',
    tones: {
      neutral: { fill: '#F4F6F3', text: '#14201A' },
      yellow: { fill: '#FFF4D6', text: '#775400' },
      blue: { fill: '#E4ECFF', text: '#2848A8' },
      lavender: { fill: '#F1E4FF', text: '#6A35A8' },
      cyan: { fill: '#DAF5F8', text: '#0B6470' },
      mint: { fill: '#E5F9E0', text: '#256B2A' },
      pink: { fill: '#FFE5EC', text: '#B71C1C' },
    },
  },
  dark: {
    isDark: true,
    background: '#101512',
    surface: '#1B221E',
    control: '#262F2A',
    sheet: '#161C18',
    border: '#2D3631',
    text: '#F1F5F1',
    secondary: '#A9B5AD',
    primary: '#8BDB8F',
    onPrimary: '#0B2410',
    danger: '#FF9D9D',
    check: '#43A047',
    track: 'rgba(241, 245, 241, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.6)',
    countdown: '#12454B',
    lock: '#101512',
    lockKey: '#242D28',
    lockDanger: '#FF9D9D',
    snackbar: '#F1F5F1',
    onSnackbar: '#14201A',
    snackbarAction: '#256B2A',
    tones: {
      neutral: { fill: '#1B221E', text: '#F1F5F1' },
      yellow: { fill: '#352D14', text: '#F5D27A' },
      blue: { fill: '#1C2640', text: '#AFC3FF' },
      lavender: { fill: '#2D2140', text: '#D5B5FF' },
      cyan: { fill: '#14333A', text: '#8FE0EA' },
      mint: { fill: '#19311C', text: '#8BDB8F' },
      pink: { fill: '#3F1D25', text: '#FF9D9D' },
    },
  },
};
