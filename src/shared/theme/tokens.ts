export const lightColors = {
  background: '#F7F1E8',
  surface: '#FFFBF5',
  surfaceInset: '#EFE6DA',
  /** A selected control on `surfaceInset`. */
  surfaceRaised: '#FFFBF5',
  textPrimary: '#33475B',
  textSecondary: '#52687E',
  /** Text and icons on a `textPrimary` fill. */
  textInverse: '#FFFBF5',
  separator: '#E2DACB',
  controlBorder: '#6F869C',
  highlight: '#F2B53A',
  highlightOutline: '#A86A12',
  textOnHighlight: '#171E27',
  destructive: '#B3362F',
  controlActive: '#33475B',
  paper: '#FFFFFF',
  /** A middle tone, which shows the edge of both white and black paper. */
  imageOutline: 'rgba(111, 126, 142, 0.3)',
  backdrop: 'rgba(23, 30, 39, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#1C1F24',
  surface: '#282D34',
  surfaceInset: '#31373F',
  surfaceRaised: '#505864',
  textPrimary: '#E8EAED',
  textSecondary: '#A8B0BA',
  textInverse: '#1C1F24',
  separator: '#3A414A',
  destructive: '#F0857C',
  controlActive: '#6F869C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** A sketchbook page in the dark appearance. It is warm, so that it reads as paper. */
export const darkPageColors: Colors = {
  ...darkColors,
  surface: '#3B3834',
  surfaceInset: '#4C4842',
  textSecondary: '#CBC4B9',
  separator: '#55504A',
};

/** A control that needs attention, in both system appearances. */
export const highlightColors: Colors = {
  ...lightColors,
  surfaceInset: lightColors.highlight,
  textPrimary: lightColors.textOnHighlight,
};

/** Capture, Re-crop and zoom, in both system appearances. */
export const viewerColors: Colors = { ...darkColors, background: '#171E27' };

/** The preset avatars' colors. Each has a contrast of 3 on both `surface` values. */
export const avatarColors = {
  orange: '#D9622B',
  pink: '#CF5496',
  green: '#35914D',
  blue: '#2A88B8',
  indigo: '#6B7AD6',
  teal: '#1F9484',
  purple: '#A862C4',
  brown: '#A8744C',
  gold: '#B07D12',
};

/** The sketchbooks' covers, in the order of their artists. */
export const coverColors = ['#E2926B', '#7FA6C6', '#9BB58B', '#D9A0B8', '#E3BC62', '#A79BCB'];

/** The album's printed colors. White and cream paper both contrast with `banner`. */
export const albumColors = { banner: '#C5D6E6', imageOutline: '#B4BCC4' };

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 40 };

export const radii = { sm: 10, md: 14, lg: 20, full: 999 };

export const sizes = {
  screenMargin: 24,
  headerHeight: 56,
  controlHeight: 54,
  touchTarget: 44,
  chipHeight: 36,
  icon: 22,
  smallIcon: 18,
  /** A thumbnail is sharp up to this length of its longer side. */
  maxThumbnailLength: 170,
  /** The widest column of text and controls on an iPad. */
  maxContentWidth: 560,
  /** From this width, a window has the iPad's layouts. */
  minWideWindowWidth: 600,
  /** From this width, a landscape window shows a screen's picture beside its controls. */
  minTwoColumnWindowWidth: 800,
};

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 31, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.4 },
  largeStory: { fontSize: 22, lineHeight: 32, fontWeight: '400', letterSpacing: 0 },
  story: { fontSize: 17, lineHeight: 26, fontWeight: '400', letterSpacing: 0 },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400', letterSpacing: -0.2 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
} as const;

/** Lora, for the family's own words. iOS selects a face of the family by its style and weight. */
export const typefaces = {
  title: { fontFamily: 'Lora-SemiBold', fontWeight: '600', letterSpacing: 0 },
  story: { fontFamily: 'Lora-Italic', fontStyle: 'italic', fontWeight: '400', letterSpacing: 0 },
} as const;

export const fontWeights = {
  light: '300',
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

/** Dynamic Type limits: for text that can wrap, for headings, and for text in a fixed space. */
export const maxFontScales = { content: 2, heading: 1.6, bar: 1.3 };

/** As in iOS's own text styles, text that is already large grows less than body text. */
export function getMaxFontScale(variant: keyof typeof typography): number {
  const isLarge = typography[variant].fontSize >= typography.heading.fontSize;
  return isLarge ? maxFontScales.heading : maxFontScales.content;
}

const SOFT_SHADOW = '0 2px 6px rgba(23, 30, 39, 0.14)';

export const shadows = {
  image: SOFT_SHADOW,
  /** A drawing's outline and shadow. */
  paper: `0 0 0 1px ${lightColors.imageOutline}, ${SOFT_SHADOW}`,
  raised: '0 6px 18px rgba(23, 30, 39, 0.18)',
  /** Where the two pages of an album meet. */
  gutter: '0 0 10px 4px rgba(23, 30, 39, 0.12)',
};

/** The shape of the corner sun on screen and in the album, in a square of side 100. */
export const cornerSun = {
  x: 95,
  y: 5,
  radius: 45,
  rayWidth: 4.5,
  raysPath: 'M37 11 L13 14 M43 35 L21 46 M57 53 L43 72 M78 62 L74 87',
};
