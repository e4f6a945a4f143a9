// The sample job's pictures and logo, drawn in code and marked as samples.
import sharp from "sharp";

export const pictureSize = { width: 1600, height: 1200 };

const fan = (x, y, scale = 1) => `<g transform="translate(${x} ${y}) scale(${scale})">
  <ellipse cx="8" cy="34" rx="46" ry="7" opacity=".3" filter="url(#soft)"/>
  <path d="M0 8h46v22H0z" fill="#1c5d99"/><circle r="31" fill="#2470b4"/><circle r="20" fill="#13293d"/>
  <g fill="none" stroke="#7f9db8"><circle r="6"/><circle r="12"/><circle r="17"/><path d="M-20 0h40M0-20v40"/></g>
  <path d="M-12-29q12-16 24 0" fill="none" stroke="#13293d" stroke-width="4"/></g>`;

const dehumidifier = `<g transform="translate(70 128)"><ellipse cx="36" cy="116" rx="50" ry="7" opacity=".3" filter="url(#soft)"/>
  <path d="M14 4v-16h42v16" fill="none" stroke="#333" stroke-width="4"/><rect width="70" height="108" rx="9" fill="#c8471b"/>
  <rect x="9" y="10" width="52" height="16" rx="3" fill="#222"/><rect x="14" y="14" width="20" height="8" fill="#9fd8c4"/>
  <path d="M11 40h48M11 49h48M11 58h48M11 67h48M11 76h48" stroke="#5e1f0a" stroke-width="4"/>
  <circle cx="6" cy="104" r="12" fill="#222"/><circle cx="64" cy="104" r="12" fill="#222"/></g>`;

const studs = `<path d="M40 128h320v72H40z" fill="#5c5145"/>
  <path d="${[48, 108, 168, 228, 288, 344].map((x) => `M${x} 128h10v72h-10z`).join("")}M40 191h320v9H40z" fill="#d3b27f"/>`;

const stain = (height) => `<g filter="url(#ragged)"><ellipse cx="210" cy="200" rx="170" ry="${height}" fill="#8a6d42"
  fill-opacity=".42" stroke="#6b4e26" stroke-opacity=".55" stroke-width="2.5" clip-path="url(#wall)"/></g>`;

const puddle = `<ellipse cx="205" cy="232" rx="150" ry="26" fill="#53707d" opacity=".55" filter="url(#ragged)"/>`;

const meter = (value) => `<g transform="translate(200 150) rotate(-8)">
  <rect x="-38" y="-82" width="92" height="200" rx="18" opacity=".3" filter="url(#soft)"/>
  <path d="M-14-90v-30M14-90v-30" stroke="#888" stroke-width="3"/><rect x="-46" y="-92" width="92" height="200" rx="18" fill="#f0b429"/>
  <rect x="-37" y="-78" width="74" height="150" rx="10" fill="#25282c"/><rect x="-30" y="-68" width="60" height="52" rx="4" fill="#cfe0cf"/>
  <g font-family="sans-serif" text-anchor="middle"><text y="-36" font-size="30" font-weight="700">${value}</text>
  <text y="-22" font-size="8">% WME</text></g><circle cy="14" r="13" fill="#b93c0b"/><circle cy="50" r="8" fill="#555"/></g>`;

function room({ wall, floor }, contents) {
  const boards = Array.from({ length: 15 }, (_, index) => `M${index * 30 - 10} 200L${index * 60 - 220} 300`).join("");
  return `<path d="M0 0h400v200H0z" fill="${wall}"/><path d="M0 200h400v100H0z" fill="${floor}"/>
    <path d="${boards}" stroke="#000" stroke-opacity=".18"/><path d="M0 190h400v10H0z" fill="#f4f1ea"/>
    <rect x="268" y="26" width="84" height="62" fill="#cfe6f2" stroke="#faf8f3" stroke-width="6"/>
    <path d="M310 26v62" stroke="#faf8f3" stroke-width="3"/>${contents}`;
}

const kitchen = { wall: "#e6dfcd", floor: "#b08455" };
const basement = { wall: "#c9cfcf", floor: "#8d8f8e" };
const closeUp = (contents) => `<path d="M0 0h400v300H0z" fill="${kitchen.wall}"/>${contents}`;

export const scenes = {
  wetKitchen: room(kitchen, stain(78) + puddle),
  wetMeter: closeUp(`<g transform="scale(1 1.6)">${stain(150)}</g>${meter(42)}`),
  dryingKitchen: room(kitchen, stain(40) + dehumidifier + fan(280, 226)),
  dryMeter: closeUp(meter(12)),
  wetBasement: room(basement, stain(56) + puddle),
  openedBasement: room(basement, studs + fan(120, 238) + fan(290, 228, 0.85)),
};

export function drawScene(scene) {
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="800" height="600">
    <filter id="soft"><feGaussianBlur stdDeviation="4"/></filter><clipPath id="wall"><path d="M0 0h400v200H0z"/></clipPath>
    <filter id="ragged"><feTurbulence baseFrequency=".025" numOctaves="3" type="fractalNoise"/>
      <feDisplacementMap in="SourceGraphic" scale="26" xChannelSelector="R" yChannelSelector="G"/></filter>
    <radialGradient id="light" r=".8"><stop offset=".4" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/></radialGradient>
    ${scene}<path d="M0 0h400v300H0z" fill="url(#light)"/>
    <text x="12" y="22" font-family="sans-serif" font-size="11" font-weight="700" opacity=".6">SAMPLE DRAWING</text></svg>`;
  return sharp(Buffer.from(picture)).resize(pictureSize).jpeg({ quality: 85 }).toBuffer();
}

export function drawLogo() {
  const logo = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="384" height="384">
    <rect width="48" height="48" rx="10" fill="#0a2e3c"/><path d="M24 8q12 14 12 21a12 11 0 0 1-24 0q0-7 12-21z" fill="#fff"/>
    <path d="M18.5 29l4 4 7.5-8" fill="none" stroke="#0b6e7a" stroke-width="3" stroke-linecap="round"/></svg>`;
  return sharp(Buffer.from(logo)).png().toBuffer();
}
