import { palettes } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries(palettes))(
  'every %s text color meets WCAG AA on its backgrounds',
  (name, palette) => {
    const tones = Object.values(palette.tones);
    const backgrounds = [
      palette.background,
      palette.sheet,
      palette.control,
      ...tones.map((tone) => tone.fill),
    ];
    const pairs = [
      ...['text', 'secondary', 'primary', 'danger'].flatMap((key) =>
        backgrounds.map((background) => [palette[key], background]),
      ),
      ...tones.map((tone) => [tone.text, tone.fill]),
      [palette.onPrimary, palette.primary],
      [palette.text, palette.countdown],
      [palette.text, palette.lock],
      [palette.lockDanger, palette.lock],
      [palette.onSnackbar, palette.snackbar],
      [palette.snackbarAction, palette.snackbar],
    ];
    expect(pairs.filter((pair) => calculateContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
  },
);
