// Draws the app's mark, a barbell through a ticked week dot, in every form that the platforms ask for.
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { darkColors, lightColors } from "../frontend/src/theme/palette.ts";

interface Drawing {
  bar: string;
  dot: string;
  ground?: string;
  /** The mark's share of its full size. Android masks the outer third of an adaptive icon. */
  scale: number;
  sizePx?: number;
}

function markSvg({ bar, dot, ground = "none", scale }: Drawing): string {
  const halfBarbell = `
    <rect x="206" y="-26" width="60" height="52"/>
    <rect x="246" y="-190" width="84" height="380" rx="34"/>
    <rect x="348" y="-120" width="62" height="240" rx="28"/>`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
      <mask id="tick">
        <circle r="182" fill="white"/>
        <path d="M-78 6 -22 62 80-58" fill="none" stroke="black" stroke-width="42"
          stroke-linecap="round" stroke-linejoin="round"/>
      </mask>
      <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
      <g transform="scale(${scale})" fill="${bar}">
        ${halfBarbell}
        <g transform="scale(-1 1)">${halfBarbell}</g>
        <circle r="182" fill="${dot}" mask="url(#tick)"/>
      </g>
    </svg>`;
}

const onDark = { bar: darkColors.ink, dot: darkColors.streak };
const silhouette = { bar: darkColors.ink, dot: darkColors.ink };

const drawings: Record<string, Drawing> = {
  icon: { ...onDark, ground: darkColors.page, scale: 0.95 },
  favicon: { ...onDark, ground: darkColors.page, scale: 1.15, sizePx: 48 },
  "adaptive-icon": { ...onDark, scale: 0.66 },
  "monochrome-icon": { ...silhouette, scale: 0.66 },
  "notification-icon": { ...silhouette, scale: 1.2, sizePx: 96 },
  "splash-dark": { ...onDark, scale: 0.8 },
  "splash-light": { bar: lightColors.ink, dot: lightColors.streak, scale: 0.8 },
};

for (const [name, drawing] of Object.entries(drawings)) {
  const file = new URL(
    `../frontend/assets/images/${name}.png`,
    import.meta.url,
  );
  const image = sharp(Buffer.from(markSvg(drawing))).resize(
    drawing.sizePx ?? 1024,
  );
  // The App Store refuses an icon that has an alpha channel.
  await (drawing.ground ? image.removeAlpha() : image)
    .png()
    .toFile(fileURLToPath(file));
}
