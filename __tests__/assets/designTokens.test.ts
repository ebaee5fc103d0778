import tokens from '../../assets/designTokens.json';

const TONES = ['success', 'error', 'warning', 'info', 'neutral'];

const TEXT_AND_BACKGROUND_PAIRS = [
  ...['text', 'secondaryText', 'brandText', ...TONES].flatMap(text => [
    [text, 'page'],
    [text, 'card'],
  ]),
  ...TONES.map(tone => [tone, `${tone}Container`]),
  ...['brand', 'brandDeep', 'action', 'recording'].map(fill => [
    'onBrand',
    fill,
  ]),
  ['brandText', 'brandContainer'],
  ['secondaryText', 'brandContainer'],
  ['onOffline', 'offline'],
];

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(tokens.colors))(
  '%s theme',
  (_scheme, colors: Record<string, string>) => {
    test.each(TEXT_AND_BACKGROUND_PAIRS)(
      '%s on %s has a contrast of 4.5',
      (text, background) => {
        expect(
          computeContrastRatio(colors[text], colors[background]),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);
