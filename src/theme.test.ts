import { categoryTones, palettes, tones } from './theme';

/** WCAG relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...Object.values(tones),
  ...categoryTones,
  ...['background', 'surface', 'controlSurface', 'highlight'].map(background => ({
    foreground: 'textSecondary',
    background,
  })),
  ...['action', 'accentFill', 'errorFill', 'toastSurface'].map(background => ({
    foreground: 'onFill',
    background,
  })),
  { foreground: 'accentText', background: 'raisedSurface' },
  { foreground: 'surface', background: 'accentText' },
];

test.each(['light', 'dark'])(
  'text has a contrast of at least 4.5 in the %s palette',
  appearance => {
    const colors = palettes[appearance];

    const weakPairs = COLOR_PAIRS.filter(
      ({ foreground, background }) => getContrast(colors[foreground], colors[background]) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  },
);
