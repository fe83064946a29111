import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { Artwork } from '../ui/Artwork';

const VIEW_BOX = { viewBoxWidth: 310, viewBoxHeight: 168 };
const OUTLINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const PANEL = { rx: 12, fill: colors.screenBackground, stroke: colors.divider, strokeWidth: 3 };

function Ground(): ReactElement {
  return <Path d="M30 140 H280 L304 167 H6 Z" fill={colors.grassDark} />;
}

function Ball({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={13} fill={colors.text} />
      <Path
        d="M0 -5 L4.8 -1.5 L3 4 H-3 L-4.8 -1.5 Z M0 -5 V-13 M4.8 -1.5 L12.4 -4 M3 4 L7.6 10.5 M-3 4 L-7.6 10.5 M-4.8 -1.5 L-12.4 -4"
        fill={colors.screenBackground}
        stroke={colors.screenBackground}
        strokeWidth={1.3}
      />
    </G>
  );
}

/** A kit list on a clipboard, beside a shirt. */
export function PlanArtwork(): ReactElement {
  return (
    <Artwork {...VIEW_BOX}>
      <Ground />
      <Rect x={44} y={14} width={112} height={140} {...PANEL} />
      <Rect x={80} y={6} width={40} height={16} rx={6} fill={colors.figure} />
      <Path
        d="M84 46 H138 M84 74 H126 M84 102 H134 M84 130 H118"
        stroke={colors.divider}
        strokeWidth={7}
        {...OUTLINE}
      />
      {[46, 74, 102].map((y) => (
        <G key={y}>
          <Circle cx={65} cy={y} r={9} fill={colors.statusSuccess} />
          <Path
            d={`M61 ${y} l3 3 l5 -6`}
            stroke={colors.screenBackground}
            strokeWidth={2.2}
            {...OUTLINE}
          />
        </G>
      ))}
      <Circle cx={65} cy={130} r={8} stroke={colors.mutedText} strokeWidth={2} {...OUTLINE} />
      <Path
        d="M208 32 Q224 46 240 32 L262 40 L280 66 L262 78 L254 68 V128 H194 V68 L186 78 L168 66 L186 40 Z"
        fill={colors.accentFill}
      />
      <Path
        d="M208 32 Q224 46 240 32 M213 68 H236 L220 106"
        stroke={colors.text}
        strokeWidth={5}
        {...OUTLINE}
      />
      <Ball x={264} y={144} />
    </Artwork>
  );
}

/** A breathing circle and a stopwatch above a line of cones. */
export function PrepareArtwork(): ReactElement {
  return (
    <Artwork {...VIEW_BOX}>
      <Ground />
      {[58, 45, 31].map((radius) => (
        <Circle
          key={radius}
          cx={88}
          cy={68}
          r={radius}
          fill={colors.focusAccent}
          fillOpacity={0.17}
        />
      ))}
      <G stroke={colors.focusAccent} strokeWidth={2} {...OUTLINE}>
        <Circle cx={88} cy={68} r={31} />
        <Path
          d="M72 63 q8 -7 16 0 t16 0 M72 74 q8 -7 16 0 t16 0"
          stroke={colors.text}
          strokeWidth={3}
        />
      </G>
      <G strokeWidth={9} {...OUTLINE}>
        <Circle cx={222} cy={72} r={44} stroke={colors.divider} />
        <Path d="M222 28 A44 44 0 1 1 178 72" stroke={colors.statusWarning} />
        <Path d="M212 11 H232 M222 48 V72 H202" stroke={colors.text} strokeWidth={6} />
      </G>
      {[62, 124, 186, 248].map((x) => (
        <Path
          key={x}
          d={`M${x - 2} 134 h4 l7 20 h4 v3 h-26 v-3 h4 Z`}
          fill={colors.statusWarning}
        />
      ))}
    </Artwork>
  );
}

/** A ball on its way to the top corner. */
export function PenaltyArtwork(): ReactElement {
  return (
    <Artwork {...VIEW_BOX}>
      <Path d="M30 112 H280 L304 167 H6 Z" fill={colors.grassDark} />
      <Rect x={47} y={16} width={216} height={96} fill={colors.screenBackground} />
      <Path d="M47 64 H263" stroke={colors.divider} strokeWidth={96} strokeDasharray="1 11" />
      <Path d="M155 16 V112" stroke={colors.divider} strokeWidth={216} strokeDasharray="1 11" />
      <Rect
        x={194}
        y={22}
        width={63}
        height={30}
        rx={7}
        fill={colors.statusSuccess}
        fillOpacity={0.3}
        stroke={colors.statusSuccess}
        strokeWidth={2}
      />
      <G {...OUTLINE}>
        <Path d="M47 112 V16 H263 V112" stroke={colors.text} strokeWidth={5} />
        <Path
          d="M126 86 L146 94 L152 108 M126 86 L134 107"
          stroke={colors.figure}
          strokeWidth={7}
        />
        <Path d="M124 84 L104 70" stroke={colors.statusWarning} strokeWidth={17} />
        <Path
          d="M108 64 L98 46 L86 40 M100 76 L80 76 L70 66"
          stroke={colors.statusWarning}
          strokeWidth={6}
        />
        <Path
          d="M155 148 Q174 78 214 46"
          stroke={colors.text}
          strokeWidth={3}
          strokeDasharray="0.1 8"
        />
      </G>
      <Circle cx={89} cy={59} r={8} fill={colors.figure} />
      <Ellipse cx={155} cy={150} rx={9} ry={3.5} fill={colors.text} />
      <Ball x={226} y={37} />
    </Artwork>
  );
}

/** An open journal with a mood on one page and notes on the other. */
export function ReflectArtwork(): ReactElement {
  return (
    <Artwork {...VIEW_BOX}>
      <Ground />
      <Rect x={48} y={16} width={214} height={136} {...PANEL} />
      <G strokeWidth={3} {...OUTLINE}>
        <Path d="M155 16 V152" stroke={colors.divider} />
        <Circle cx={102} cy={68} r={28} stroke={colors.statusSuccess} />
        <Path
          d="M92 59 v4 M112 59 v4 M89 75 Q102 88 115 75 M170 47 l5 5 l8 -10"
          stroke={colors.statusSuccess}
        />
        <Path d="M177 108 V94 l-6 6 m6 -6 l6 6" stroke={colors.statusWarning} />
        <Path
          d="M196 46 H244 M196 62 H230 M196 100 H240 M196 116 H220 M68 122 H136"
          stroke={colors.divider}
          strokeWidth={7}
        />
        <Path d="M68 122 H122" stroke={colors.accentText} strokeWidth={7} />
      </G>
      <Path d="M238 100 L276 56 L286 65 L248 109 Z" fill={colors.accentFill} />
      <Path d="M238 100 L248 109 L231 118 Z" fill={colors.text} />
    </Artwork>
  );
}
