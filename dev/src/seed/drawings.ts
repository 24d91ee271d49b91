import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;

/** A repeatable value from 0 to 1 for each pair of `index` and `seed`. */
function getNoise(index: number, seed: number): number {
  return Math.abs(Math.sin(index * 12.9898 + seed * 78.233) * 43758.5453) % 1;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function renderJpeg(shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}

const symptoms = {
  blight: {
    halfWidth: 150,
    count: 16,
    radiusX: 58,
    radiusY: 11,
    fill: '#c9a56b',
    stroke: '#7d5a2b',
  },
  rust: { halfWidth: 270, count: 46, radiusX: 15, radiusY: 14, fill: '#d9761c', stroke: '#ecd05a' },
  healthy: { halfWidth: 250, count: 0, radiusX: 0, radiusY: 0, fill: '', stroke: '' },
};

/** Draws a leaf with a symptom in front of blurred foliage. Each `seed` gives another picture. */
export function drawLeaf(symptom: keyof typeof symptoms, seed = 1): Promise<Buffer> {
  const { halfWidth, count, radiusX, radiusY, fill, stroke } = symptoms[symptom];
  const foliage = repeatShape(
    14,
    (index) =>
      `<ellipse rx="420" ry="60" fill="${index % 2 ? '#3f7032' : '#1f3d1e'}" transform="translate(${getNoise(index, seed) * WIDTH} ${index * 70}) rotate(${getNoise(index, seed + 1) * 180})"/>`,
  );
  const veins = repeatShape(
    9,
    (index) =>
      `<path d="M-680 0Q0 ${(index - 4) * halfWidth * 0.42} 680 0" fill="none" stroke="#c3e39a" stroke-width="${index === 4 ? 10 : 2}" opacity="0.7"/>`,
  );
  const lesions = repeatShape(count, (index) => {
    const scale = 0.5 + getNoise(index, seed + 2);
    return `<ellipse cx="${(getNoise(index, seed + 3) - 0.5) * 720}" cy="${(getNoise(index, seed + 4) - 0.5) * halfWidth * 1.25}" rx="${radiusX * scale}" ry="${radiusY * scale}" fill="${fill}" stroke="${stroke}" stroke-width="5"/>`;
  });
  return renderJpeg(`
    <filter id="blur"><feGaussianBlur stdDeviation="14"/></filter>
    <linearGradient id="blade" x2="0" y2="1"><stop stop-color="#86c153"/><stop offset="1" stop-color="#4c9238"/></linearGradient>
    <rect width="100%" height="100%" fill="#2d5228"/><g filter="url(#blur)">${foliage}</g>
    <g transform="translate(${WIDTH / 2} ${HEIGHT / 2}) rotate(${seed % 2 ? -24 : 20})">
      <path d="M-680 0Q0 ${-2 * halfWidth} 680 0Q0 ${2 * halfWidth} -680 0Z" fill="url(#blade)"/>${veins}${lesions}
    </g>`);
}

export function drawWall(): Promise<Buffer> {
  const columnCount = 7;
  const bricks = repeatShape(columnCount * 10, (index) => {
    const rowIndex = Math.floor(index / columnCount);
    const x = (index % columnCount) * 210 - (rowIndex % 2) * 105;
    return `<rect x="${x}" y="${rowIndex * 92}" width="200" height="82" rx="4" fill="hsl(22, 24%, ${62 + getNoise(index, 1) * 10}%)"/>`;
  });
  return renderJpeg(`<rect width="100%" height="100%" fill="#ddd6cc"/>${bricks}`);
}
