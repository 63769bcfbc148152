import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";

const FONT = require.resolve("@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf");
/** Of Public Sans, as a share of the font size. */
const CAPITAL_HEIGHT = 0.723;

interface Picture {
  file: string;
  width: number;
  height?: number;
  text?: string;
  /** The font size, as a share of the height. */
  share: number;
  transparent?: boolean;
}

const banner = { text: "GA Weather", share: 0.24 };

const PICTURES: Picture[] = [
  { file: "assets/images/icon.png", width: 1024, share: 0.5 },
  // Android crops an adaptive icon to its middle two thirds.
  { file: "assets/images/icon-foreground.png", width: 1024, share: 0.33, transparent: true },
  { file: "assets/images/icon-notification.png", width: 96, share: 0.66, transparent: true },
  // The splash is plain black, which suits night mode too, but Android requires a picture.
  { file: "assets/images/splash.png", width: 16, share: 1, text: "", transparent: true },
  { file: "public/icon-192.png", width: 192, share: 0.5 },
  { file: "public/icon-512.png", width: 512, share: 0.46 },
  { file: "assets/images/tv-banner.png", width: 640, height: 360, ...banner },
];

for (const { file, width, height = width, text = "GA", share, transparent } of PICTURES) {
  const fontSize = height * share;
  const baseline = (height + fontSize * CAPITAL_HEIGHT) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <text x="50%" y="${baseline}" font-size="${fontSize}" text-anchor="middle" fill="white">${text}</text>
  </svg>`;
  const font = { fontFiles: [FONT], loadSystemFonts: false, defaultFontFamily: "Public Sans" };
  writeFileSync(
    file,
    new Resvg(svg, { font, ...(!transparent && { background: "black" }) }).render().asPng(),
  );
}
