import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ROUTINE_ICON_NAMES = [
  'leaf',
  'body',
  'walk',
  'bicycle',
  'barbell',
  'fitness',
  'football',
  'footsteps',
  'water',
  'nutrition',
  'restaurant',
  'cafe',
  'medkit',
  'heart',
  'bed',
  'moon',
  'sunny',
  'alarm',
  'book',
  'school',
  'language',
  'pencil',
  'journal',
  'bulb',
  'musical-notes',
  'color-palette',
  'camera',
  'code-slash',
  'briefcase',
  'wallet',
  'cart',
  'home',
  'sparkles',
  'flower',
  'paw',
  'people',
  'call',
  'happy',
  'phone-portrait',
  'ban',
] as const satisfies readonly IconName[];

export type RoutineIconName = (typeof ROUTINE_ICON_NAMES)[number];

export const DEFAULT_ROUTINE_ICON_NAME: RoutineIconName = 'leaf';

/** A row from a later release can name an icon that this one lacks. */
export function resolveRoutineIconName(iconName: string): RoutineIconName {
  return ROUTINE_ICON_NAMES.find((name) => name === iconName) ?? DEFAULT_ROUTINE_ICON_NAME;
}
