import sharp, { type Sharp } from 'sharp';

function renderSvg(content: string, size: number): Sharp {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"`;
  return sharp(Buffer.from(`<svg ${attributes} viewBox="0 0 100 100">${content}</svg>`));
}

/** Draws a plate with two mounds of textured food, for tests and benchmarks. */
export function drawPlate(size = 448): Sharp {
  return renderSvg(
    `<filter id="grain">
      <feTurbulence baseFrequency="0.3" numOctaves="3" result="noise" />
      <feDiffuseLighting surfaceScale="2"><feDistantLight elevation="55" /></feDiffuseLighting>
      <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.2" />
      <feDisplacementMap in2="noise" scale="5" xChannelSelector="R" yChannelSelector="G" />
    </filter>
    <rect width="100" height="100" fill="#5b3a21" />
    <circle cx="50" cy="50" r="47" fill="#f1efe9" />
    <g filter="url(#grain)">
      <circle cx="38" cy="44" r="27" fill="#e0a32e" />
      <circle cx="66" cy="62" r="20" fill="#b2451c" />
    </g>`,
    size,
  );
}

/** Draws a page with lines of text, for tests and benchmarks. */
export function drawDocument(size = 448): Sharp {
  const lines = Array.from(
    { length: 20 },
    (_, index) =>
      `<path d="M10 ${10 + 4 * index}h80" stroke-dasharray="${2 + (index % 4)} 1 7 1" />`,
  );
  return renderSvg(
    `<rect width="100" height="100" fill="#fff" /><g stroke="#222">${lines.join('')}</g>`,
    size,
  );
}
