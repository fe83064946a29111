import { type ReactElement, useId } from 'react';
import { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { Artwork } from '../ui/Artwork';

export function FloodlitPitch(): ReactElement {
  const beamGradientId = useId();
  const floodlight = (
    <>
      <Path d="M28 28 V116" stroke={colors.divider} strokeWidth={3} />
      <Path d="M20 24 L44 18 L196 132 L62 160 Z" fill={`url(#${beamGradientId})`} />
      <Rect
        x={15}
        y={7}
        width={30}
        height={15}
        rx={3}
        fill={colors.text}
        transform="rotate(-12 30 14)"
      />
    </>
  );
  return (
    <Artwork viewBoxWidth={310} viewBoxHeight={168}>
      <Defs>
        <LinearGradient id={beamGradientId} x1="0" y1="0" x2="0.3" y2="1">
          <Stop offset={0} stopColor={colors.text} stopOpacity={0.45} />
          <Stop offset={1} stopColor={colors.text} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {floodlight}
      <G transform="translate(310 0) scale(-1 1)">{floodlight}</G>
      <G stroke={colors.accentText} strokeWidth={1.6} strokeLinejoin="round" fill="none">
        <Path d="M66 98 H244 L302 163 H8 Z" fill={colors.accentFill} fillOpacity={0.1} />
        <Path d="M155 98 V163 M53 112 H82 L55 147 H22 M257 112 H228 L255 147 H288" />
        <Ellipse cx={155} cy={127} rx={34} ry={12} />
      </G>
    </Artwork>
  );
}
