import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { Artwork } from '../ui/Artwork';

/** An open notebook: a move drawn on the left page, notes on the right. */
export function NotebookArtwork(): ReactElement {
  return (
    <Artwork viewBoxWidth={310} viewBoxHeight={168}>
      <Ellipse cx={155} cy={156} rx={132} ry={9} fill={colors.screenBackground} />
      <Rect x={37} y={16} width={236} height={140} rx={12} fill={colors.accentFillDark} />
      <Path d="M155 18 Q104 4 45 12 V144 Q104 137 155 150 Z" fill={colors.controlBackground} />
      <Path d="M155 18 Q206 4 265 12 V144 Q206 137 155 150 Z" fill={colors.divider} />
      <Path d="M226 140 V166 L233 160 L240 166 V140 Z" fill={colors.accentFill} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G stroke={colors.accentText} strokeWidth={1.6}>
          <Path d="M60 28 H140 V126 H60 Z" fill={colors.accentFill} fillOpacity={0.1} />
          <Path d="M77 28 V52 H123 V28 M90 28 V37 H110 V28 M91 52 Q100 62 109 52 M84 126 A16 16 0 0 1 116 126" />
        </G>
        <G stroke={colors.text} strokeWidth={2}>
          <Circle cx={76} cy={102} r={5} />
          <Path d="M83 97 Q122 94 122 64" strokeDasharray="1 6" />
          <Path d="M116 68 L122 61 L128 68 M85 70 L93 78 M93 70 L85 78" />
        </G>
        <G strokeWidth={3}>
          <Path d="M171 77 L175 81 L182 72" stroke={colors.statusSuccess} />
          <Path d="M177 114 V103 M172 107 L177 102 L182 107" stroke={colors.statusWarning} />
          <Path d="M206 37 H248" stroke={colors.text} />
          <Path
            d="M206 48 H232 M192 74 H249 M192 84 H230 M192 104 H249 M192 114 H238"
            stroke={colors.mutedText}
          />
        </G>
        <G stroke={colors.statusSuccess} strokeWidth={2}>
          <Circle cx={183} cy={42} r={13} />
          <Path d="M178.5 38.5 V39 M187.5 38.5 V39 M177.5 45.5 Q183 51 188.5 45.5" />
        </G>
      </G>
    </Artwork>
  );
}

/** A magnifying glass over an empty centre circle. */
export function NoResultsArtwork(): ReactElement {
  return (
    <Artwork viewBoxWidth={310} viewBoxHeight={84}>
      <G fill="none" strokeLinecap="round">
        <Path
          d="M95 6 H215 V78 H95 Z M155 6 V78 M95 24 H113 V60 H95 M215 24 H197 V60 H215"
          stroke={colors.divider}
          strokeWidth={2}
        />
        <Circle
          cx={155}
          cy={40}
          r={22}
          fill={colors.cardBackground}
          stroke={colors.accentText}
          strokeWidth={3}
        />
        <Circle cx={155} cy={40} r={3} fill={colors.mutedText} />
        <Path d="M172 57 L187 72" stroke={colors.accentText} strokeWidth={6} />
      </G>
    </Artwork>
  );
}
