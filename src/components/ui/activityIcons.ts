import type { ColorName } from '../../theme/colors';
import type { IconName } from './Icon';

/** The icon and colour that identify each activity on every screen. Spread into `IconTile`. */
export const ACTIVITY_ICONS = {
  plan: { icon: 'add', color: 'accentText' },
  kit: { icon: 'bag-check', color: 'accentText' },
  warmup: { icon: 'flame', color: 'statusWarning' },
  focus: { icon: 'leaf', color: 'focusAccent' },
  penalty: { icon: 'football', color: 'statusSuccess' },
  journal: { icon: 'book', color: 'accentText' },
} as const satisfies Record<string, { icon: IconName; color: ColorName }>;
