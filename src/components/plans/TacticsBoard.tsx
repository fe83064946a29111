import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { Artwork } from '../ui/Artwork';

export function TacticsBoard(): ReactElement {
  return (
    <Artwork viewBoxWidth={310} viewBoxHeight={140}>
      <G transform="rotate(-3 155 72)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect x={42} y={12} width={226} height={120} rx={14} fill={colors.controlBackground} />
        <Rect x={51} y={21} width={208} height={102} rx={7} fill={colors.nightSky} />
        <Rect x={133} y={5} width={44} height={13} rx={5} fill={colors.mutedText} />
        <G stroke={colors.mutedText} strokeOpacity={0.35} strokeWidth={1.4}>
          <Path d="M155 21 V123 M51 46 H82 V98 H51 M259 46 H228 V98 H259" />
          <Circle cx={155} cy={72} r={19} />
        </G>
        <Path
          d="M124 47 l9 9 m0 -9 l-9 9 M186 88 l9 9 m0 -9 l-9 9 M210 63 l9 9 m0 -9 l-9 9"
          stroke={colors.figure}
          strokeWidth={2.4}
        />
        <G stroke={colors.accentText} strokeWidth={2.4}>
          <Circle cx={98} cy={102} r={6} />
          <Circle cx={172} cy={42} r={6} />
          <Path d="M108 97 Q146 84 164 52" strokeDasharray="1 6" />
          <Path d="M183 39 Q220 32 243 60 m0 0 l-9 -2 m9 2 l0 -9" />
        </G>
      </G>
    </Artwork>
  );
}
