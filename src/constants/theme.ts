const terracotta = {
  background: '#FAF4EE',
  surface: '#FFFCF9',
  surfaceRaised: '#FFFCF9',
  controlFill: '#F2E7DC',
  border: '#E6D7C8',
  text: '#2B1E18',
  textMuted: '#6B574B',
  accent: '#A8472A',
  onAccent: '#FFFFFF',
  accentContainer: '#F6DFD2',
  warningContainer: '#FCEBC8',
  onWarningContainer: '#5E4200',
  error: '#B3261E',
  canvasBackground: '#EFE3D6',
  diagramBackground: '#FFFFFF',
};

export type ThemeColor = keyof typeof terracotta;
export type ThemeColors = Readonly<Record<ThemeColor, string>>;

const light: ThemeColors = {
  background: '#F7F7F9',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  controlFill: '#EDEEF1',
  border: '#DFE1E6',
  text: '#16181D',
  textMuted: '#5A5F69',
  accent: '#A8472A',
  onAccent: '#FFFFFF',
  accentContainer: '#F8E6DE',
  warningContainer: '#FCEBC8',
  onWarningContainer: '#5E4200',
  error: '#B3261E',
  canvasBackground: '#E9EAEE',
  diagramBackground: '#FFFFFF',
};

const dark: ThemeColors = {
  background: '#111113',
  surface: '#202124',
  surfaceRaised: '#45484F',
  controlFill: '#2C2E33',
  border: '#383A40',
  text: '#ECECEE',
  textMuted: '#A9ADB5',
  accent: '#F09A76',
  onAccent: '#2B1308',
  accentContainer: '#43291F',
  warningContainer: '#43350F',
  onWarningContainer: '#F7DC9B',
  error: '#FF8A80',
  canvasBackground: '#111113',
  diagramBackground: '#E4E4E7',
};

export const Themes = { terracotta, light, dark } as const;

/** Colors for marks on a diagram, which has a light background in every theme. */
export const DiagramColors = {
  highlight: '#A8472A',
  onHighlight: '#FFFFFF',
  ink: '#000000',
  paper: '#FFFFFF',
} as const;

export const BackdropColor = 'rgba(0, 0, 0, 0.35)';

export const Shadows = {
  control: '0px 1px 2px rgba(0, 0, 0, 0.12)',
  floating: '0px 2px 12px rgba(0, 0, 0, 0.10)',
  panel: '0px 0px 24px rgba(0, 0, 0, 0.14)',
} as const;

export const Spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 64 } as const;

export const Radius = { sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const Sizes = { touchTarget: 44, toolbar: 48, tile: 32, icon: 20, smallIcon: 16 } as const;

export const DurationMs = { fade: 180, move: 250 } as const;

/** Floating toolbars have little room, so their text follows the system's text size only up to this factor. */
export const MAX_TOOLBAR_FONT_SCALE = 1.3;
