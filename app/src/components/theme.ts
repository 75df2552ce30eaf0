/** Every color, size and shadow in the app. Text colors keep 4.5:1 on the grounds they sit on. */
export const colors = {
  primary: '#0066CC',
  success: '#2E7D32',
  warning: '#B45309',
  danger: '#C62828',
  text: '#333333',
  secondaryText: '#666666',
  onColor: '#FFFFFF',
  divider: '#E0E0E0',
  outline: '#858C96',
  page: '#F5F7FA',
  card: '#FFFFFF',
  input: '#F9FAFB',
  primaryTint: '#E3EFFB',
  successTint: '#E8F2E8',
  warningTint: '#FFF7E6',
  dangerTint: '#FDECEC',
  neutralTint: '#EEF0F3',
  banner: '#374151',
  signIn: '#1F2937',
  signInButton: '#10B981',
  signInWarning: '#FCD34D',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  desk: '#D8DCE3',
};

export const chartColors = {repaid: colors.primary, saved: colors.signInButton};

/** Arrears, by the days that they exceed. Older ones are darker, so hue is not all that differs. */
export const ageColors = {0: '#E9A23B', 30: '#D9631E', 60: colors.danger, 90: '#7A1414'};

export const radius = {control: 8, card: 12, dialog: 16, pill: 999};

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const fontSize = {caption: 12, detail: 14, body: 16, heading: 18, title: 20, display: 24};

export const TOUCH_TARGET = 48;

export const cardShadow = '0 1px 4px rgba(0, 0, 0, 0.12)';

/** From this width the menu stays open, and lists are tables. */
export const DESK_WIDTH = 900;
export const MENU_WIDTH = 240;

/** A screen's content is centered, and no wider than this. */
export const COLUMN_WIDTH = 720;
export const WIDE_COLUMN_WIDTH = 1400;

/** Blue moves on or opens, green adds or commits, amber asks for attention, red refuses or removes. */
export const tones = {
  primary: {color: colors.primary, tint: colors.primaryTint},
  success: {color: colors.success, tint: colors.successTint},
  warning: {color: colors.warning, tint: colors.warningTint},
  danger: {color: colors.danger, tint: colors.dangerTint},
  neutral: {color: colors.secondaryText, tint: colors.neutralTint},
  plain: {color: colors.text, tint: colors.card},
  inverse: {color: colors.onColor, tint: colors.signIn},
};

export type Tone = keyof typeof tones;

/** How far the phone's font size enlarges text that has a narrow column, or never scrolls away. */
export const NARROW_TEXT_SCALE = 1.15;
