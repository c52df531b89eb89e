import sharp from 'sharp';

const workshop = `
  <path d="M0 0h400v210H0z" fill="#d5dadd"/><path d="M0 150h400v60H0z" fill="#7f96a3"/>
  <path d="M80 0v210M160 0v210M240 0v210M320 0v210" stroke="#000" opacity=".08" stroke-width="2"/>
  <path d="M0 210h400v90H0z" fill="#a3a39e"/><path d="M0 286l400-8v8L0 295z" fill="#e9bd2c"/>`;

const box = (x: number, y: number): string => `
  <g transform="translate(${x} ${y})"><path d="M0 0h84v56H0z" fill="#c39a62" stroke="#8f6c3c"/>
  <path d="M36 0h12v22H36z" fill="#e3cda6"/><path d="M56 34h20v14H56z" fill="#f4f1ea"/></g>`;

const scenes = {
  extinguisher: `
    <path d="M176 22h48v40h-48z" fill="#c62828"/><path d="M194 29h12v13h8l-14 14-14-14h8z" fill="#fff"/>
    <rect x="182" y="92" width="36" height="92" rx="15" fill="#d32f2f"/><path d="M182 118h36v26h-36z" fill="#f5f5f5"/>
    <path d="M200 93V80l18-5M200 84q-30-2-27 50" fill="none" stroke="#263238" stroke-width="5" stroke-linecap="round"/>
    <path d="M104 250h190v10H104z" fill="#7a5a34"/>${box(112, 194)}${box(200, 194)}${box(166, 138)}`,
  spill: `
    <path d="M135 238c50-14 75 2 120-2s85 14 50 24-60 0-100 10-120-12-70-32z" fill="#2e2a20" opacity=".85"/>
    <path d="M205 250q30-8 62-3" fill="none" stroke="#fff" opacity=".3" stroke-width="3" stroke-linecap="round"/>
    <rect x="70" y="112" width="88" height="130" rx="7" fill="#1f5c9e"/><ellipse cx="114" cy="114" rx="44" ry="8" fill="#3f7cbd"/>
    <path d="M69 156q45 10 90 0M69 198q45 10 90 0" fill="none" stroke="#16416f" stroke-width="4"/>
    <path d="M146 205v38" stroke="#2e2a20" stroke-width="5" stroke-linecap="round"/>${box(300, 166)}`,
  belt: `
    <path d="M60 226h280v22H60z" fill="#37474f"/><rect x="76" y="148" width="92" height="78" rx="10" fill="#2f6f5e"/>
    <rect x="206" y="72" width="120" height="154" rx="8" fill="#3d8571"/>
    <g fill="#b0bec5" stroke="#1c1c1c" stroke-width="6"><circle cx="122" cy="186" r="22"/><circle cx="266" cy="150" r="52"/>
    <path d="M112 166l132-63M123 208l145-6"/></g>
    <path d="M266 106v88M222 150h88" stroke="#607d8b" stroke-width="9"/>
    <circle cx="266" cy="150" r="11" fill="#37474f"/><circle cx="122" cy="186" r="6" fill="#37474f"/>`,
};

export type Scene = keyof typeof scenes;

export function drawPhoto(scene: Scene): Promise<Buffer> {
  const svg = `<svg width="1600" height="1200" viewBox="0 0 400 300">${workshop}${scenes[scene]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function drawLogo(): Promise<Buffer> {
  const nut =
    '<path d="M128 8l104 60v120l-104 60-104-60V68z" fill="#b45309"/><circle cx="128" cy="128" r="52" fill="#fff"/>';
  return sharp(Buffer.from(`<svg width="256" height="256">${nut}</svg>`))
    .png()
    .toBuffer();
}
