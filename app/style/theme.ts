import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const colors = {
  route: '#007AFF',
  routeHalo: '#007AFF33',
  /** Blue for text and filled buttons, where the route's blue lacks contrast. */
  action: '#0066D6',
  danger: '#FF3B30',
  dangerText: '#D32F2F',
  success: '#34C759',
  /** A green that a white number can be read on. */
  finish: '#1B873B',
  highlight: '#FF9500',
  highlightHalo: '#FF950040',
  text: '#333333',
  secondary: '#666666',
  disabled: '#B8B8B8',
  surface: '#FFFFFF',
  veil: '#FFFFFFD9',
  panel: '#F8F9FA',
  field: '#F5F5F5',
  codeBox: '#F2F2F7',
  border: '#E0E0E0',
  divider: '#F0F0F0',
  tint: '#F0F8FF',
  tintStrong: '#EAF2FF',
  scrim: '#00000080',
  outline: '#00000033',
  land: '#F8F4F0',
} as const;

export const tones = {
  error: { background: '#FFEBEE', text: '#C62828' },
  warning: { background: '#FFF4E5', text: '#8A4B00' },
  success: { background: '#E8F8F1', text: '#0B6A3A' },
} as const;
export type Tone = keyof typeof tones;

export const typography = {
  caption: { fontSize: 12, color: colors.secondary },
  detail: { fontSize: 14, color: colors.secondary },
  body: { fontSize: 16, color: colors.text },
  strong: { fontSize: 16, fontWeight: '600', color: colors.text },
  title: { fontSize: 18, fontWeight: '600', color: colors.text },
  heading: { fontSize: 20, fontWeight: '700', color: colors.text },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontWeight: '700',
    color: colors.action,
  },
} as const satisfies Record<string, TextStyle>;

export const sizes = {
  touch: 44,
  button: 48,
  icon: 24,
  inlineIcon: 20,
  margin: 12,
  gap: 8,
  padding: 16,
  radius: 12,
  /** Cards, sheets and pages stop growing here on a wide window. */
  widestPanel: 600,
} as const;

export const shadow = { boxShadow: '0 2px 4px #00000040' } as const satisfies ViewStyle;

export const card = { backgroundColor: colors.surface, borderRadius: sizes.radius, ...shadow } as const;

export const centredPanel = { width: '100%', maxWidth: sizes.widestPanel, alignSelf: 'center' } as const;

/** Bars over the map grow with the system's text size only this far, so that some map is left. */
export const MAP_BAR_FONT_SCALE = 1.4;
