import { colors, getTint } from './colors';

const MIN_CONTRAST = 4.5;
const BACKGROUNDS = ['screenBackground', 'cardBackground', 'controlBackground'];
const TEXT_COLORS = [
  'text',
  'mutedText',
  'accentText',
  'statusSuccess',
  'statusWarning',
  'focusAccent',
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

/** The channels of the `#RRGGBBAA` colour `tint` drawn over the token `backgroundName`. */
function blendTint(tint, backgroundName) {
  const [red, green, blue, alpha] = parseChannels(tint);
  const background = parseChannels(colors[backgroundName]);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + background[index] * (1 - alpha),
  );
}

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textName, backgroundChannels) {
  const luminances = [parseChannels(colors[textName]), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineNames(textNames, backgroundNames) {
  return textNames.flatMap((textName) => backgroundNames.map((name) => [textName, name]));
}

test('measures white on black as 21', () => {
  expect(calculateContrast('onAccentFill', parseChannels(colors.shadow))).toBeCloseTo(21, 9);
});

test.each([
  ...combineNames(TEXT_COLORS, [...BACKGROUNDS, 'nightSky']),
  ...combineNames(['onAccentFill'], ['accentFill', 'accentFillDark']),
  ['screenBackground', 'statusWarning'],
])('%s is legible on %s', (textName, backgroundName) => {
  expect(calculateContrast(textName, parseChannels(colors[backgroundName]))).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});

test.each(combineNames(TEXT_COLORS, ['screenBackground', 'cardBackground']))(
  'a %s tag is legible on %s',
  (textName, backgroundName) => {
    expect(
      calculateContrast(textName, blendTint(getTint(textName), backgroundName)),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test.each(combineNames(['text', 'mutedText'], TEXT_COLORS))(
  '%s is legible on a card tinted with %s',
  (textName, tintName) => {
    expect(
      calculateContrast(textName, blendTint(getTint(tintName), 'screenBackground')),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
