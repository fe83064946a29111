import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { Artwork } from '../ui/Artwork';

const LINE_PATH = 'M68 104 L104 84 L138 94 L174 66 L206 74 L242 46';

/** A stadium scoreboard that shows a rising line. */
export function ScoreboardArtwork(): ReactElement {
  return (
    <Artwork viewBoxWidth={310} viewBoxHeight={168}>
      <Path d="M30 152 H280 L304 167 H6 Z" fill={colors.grassDark} />
      <Path d="M100 128 V159 M210 128 V159" stroke={colors.divider} strokeWidth={8} />
      <Rect
        x={46}
        y={20}
        width={218}
        height={110}
        rx={12}
        fill={colors.screenBackground}
        stroke={colors.divider}
        strokeWidth={3}
      />
      {[92, 155, 218].map((x) => (
        <G key={x} fill={colors.text}>
          <Path d={`M${x - 11} 14 h22 l20 44 h-62 Z`} fillOpacity={0.07} />
          <Rect x={x - 13} y={5} width={26} height={10} rx={3} />
        </G>
      ))}
      <Path
        d="M62 56 H248 M62 86 H248 M62 116 H248"
        stroke={colors.divider}
        strokeDasharray="2 5"
      />
      <Path d={`${LINE_PATH} V116 H68 Z`} fill={colors.accentFill} fillOpacity={0.16} />
      <Path
        d={LINE_PATH}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={242} cy={46} r={11} fill={colors.accentText} fillOpacity={0.3} />
      <Circle cx={242} cy={46} r={5.5} fill={colors.text} />
    </Artwork>
  );
}
