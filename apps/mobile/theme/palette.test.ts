import { DARK, LIGHT } from './palette';

const channels = hex =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map(c =>
    c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort();
  return (high + 0.05) / (low + 0.05);
}

const TONES = ['accent', 'info', 'success', 'warning', 'danger', 'muted'];

it.each([
  ['dark', DARK],
  ['light', LIGHT],
])('keeps 4.5:1 for every tone on every %s ground', (_name, palette) => {
  const plain = [palette.background, palette.surface].map(channels);
  const tinted = TONES.flatMap(tone =>
    plain.map(ground =>
      ground.map((c, at) => 0.9 * c + 0.1 * channels(palette[tone])[at])
    )
  );
  const grounds = [...plain, channels(palette.raised), ...tinted];
  const weak = TONES.filter(tone =>
    grounds.some(ground => contrast(channels(palette[tone]), ground) < 4.5)
  );
  expect(weak).toEqual([]);
  expect(
    contrast(channels(palette.onPrimary), channels(palette.primary))
  ).toBeGreaterThan(4.5);
});
