// Draws the app's icon and mark: a drop holding three falling readings. Run it with `npx tsx scripts/drawIcons.ts`.
import sharp from "sharp";
import { colors } from "../mobile/constants/theme";

const bar = (x: number, top: number, fill: string) =>
  `<rect x="${x}" y="${top}" width="72" height="${746 - top}" rx="20" fill="${fill}" />`;

// Two bars are cut out of the drop, so that the mark also reads in one colour, as Android's themed icons draw it.
const mark = (scale: number) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <mask id="bars">
      <rect width="1024" height="1024" fill="white" />
      ${bar(376, 486, "black")} ${bar(476, 576, "black")}
    </mask>
    <path
      d="M512 150C590 270 762 440 762 614A250 250 0 0 1 262 614C262 440 434 270 512 150Z"
      fill="${colors.onPrimary}" mask="url(#bars)" />
    ${bar(576, 660, colors.onPrimaryAccent)}
  </g>`;

const draw = (content: string) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`));

// The App Store refuses an icon with transparency, and Android crops the mark to its middle two thirds.
await draw(mark(1)).flatten({ background: colors.primary }).toFile("mobile/assets/icon.png");
await draw(mark(0.66)).toFile("mobile/assets/mark.png");
