import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Mood } from '../../domain/journal';
import { type ColorName, colors } from '../../theme/colors';

const FACES: Record<Mood, { color: ColorName; path: string }> = {
  frustrated: { color: 'accentText', path: 'M8 17 Q12 13 16 17 M7 7.5 L10 8.8 M17 7.5 L14 8.8' },
  low: { color: 'focusAccent', path: 'M8.5 16.3 Q12 13.8 15.5 16.3' },
  neutral: { color: 'statusWarning', path: 'M8.5 15.3 H15.5' },
  good: { color: 'statusSuccess', path: 'M8.3 14.5 Q12 17.6 15.7 14.5' },
  great: { color: 'statusSuccess', path: 'M7.5 13.8 H16.5 Q15.8 18 12 18 Q8.2 18 7.5 13.8 Z' },
};

const EYES_PATH = 'M8.8 10.2 v0.2 M15.2 10.2 v0.2';

type Props = { mood: Mood; size: number; color?: ColorName };

export function MoodFace({ mood, size, color = FACES[mood].color }: Props): ReactElement {
  const stroke = colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Circle cx={12} cy={12} r={10.5} stroke={stroke} strokeWidth={1.7} />
        <Path d={EYES_PATH} stroke={stroke} strokeWidth={2.4} strokeLinecap="round" />
        <Path
          d={FACES[mood].path}
          stroke={stroke}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
