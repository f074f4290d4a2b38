import { colors } from '@/theme';

export type Lighting = 'dusk' | 'night';

export const SCENE_PALETTES = {
  dusk: {
    sky: ['#161C47', '#3B2F67', '#8C4F72', '#EE9E68'],
    water: ['#54385A', '#1C1B3D'],
    buildings: ['#38295A', '#221D44', '#11142D'],
    clouds: '#F3A98A',
    hills: '#7B4A72',
    glow: '#FFD992',
    glowOpacity: 0.85,
    reflectionOpacity: 1,
  },
  night: {
    sky: ['#0F1632', '#162149', '#213261', '#3A5187'],
    water: ['#1D2A53', '#101733'],
    buildings: ['#19254D', '#131C3D', '#0D132A'],
    clouds: '#7F9AD6',
    hills: '#283A6C',
    glow: colors.info,
    glowOpacity: 0.28,
    reflectionOpacity: 0.5,
  },
} as const;

export const DIAL_COLORS = {
  face: ['#1A2048', '#0B1024'],
  glow: ['#F0A070', '#C06AA0', '#8C5AC0'],
  unlitRing: '#283059',
} as const;

export interface DialPalette {
  bright: string;
  base: string;
  deep: string;
  glowOpacity: number;
}

export const DIAL_PALETTES = {
  gold: {
    bright: colors.accentBright,
    base: colors.accent,
    deep: colors.accentDeep,
    glowOpacity: 0.5,
  },
  violet: { bright: '#DDD3FF', base: colors.model, deep: '#8F78E0', glowOpacity: 0.5 },
  muted: { bright: '#8A95BD', base: '#7480AC', deep: '#525D8A', glowOpacity: 0.14 },
  unlit: { bright: '#B3A57E', base: '#A99868', deep: '#7A6D4B', glowOpacity: 0.14 },
} as const satisfies Record<string, DialPalette>;
