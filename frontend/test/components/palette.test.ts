import { darkColors, lightColors } from "../../src/theme";

function channels(color, ground) {
  if (color.startsWith("#")) {
    return color.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  const beneath = channels(ground);
  return [red, green, blue].map(
    (value, index) => value * alpha + beneath[index] * (1 - alpha),
  );
}

function luminance(rgb) {
  const [red, green, blue] = rgb
    .map((value) => value / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PAIRS = [
  ...["ink", "secondary", "tertiary", "danger"].flatMap((text) => [
    [text, "page"],
    [text, "card"],
  ]),
  ["onInk", "ink"],
  ["onDanger", "dangerFill"],
  ["onStreak", "streak"],
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("in %s", (_scheme, colors) => {
  test.each(PAIRS)("%s on %s has a contrast of 4.5", (text, ground) => {
    const shades = [
      luminance(channels(colors[text], colors[ground])),
      luminance(channels(colors[ground])),
    ];

    expect(
      (Math.max(...shades) + 0.05) / (Math.min(...shades) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
