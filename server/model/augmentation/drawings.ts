// SVG fragments, on a 100 by 100 canvas, of subjects that labelled photos rarely show.
import type { Random } from '../random';

const SKIN_COLORS = ['#f0c8ac', '#e0ac8a', '#c68e6a', '#a9714f', '#83553a', '#5f3d2b'];

function repeatFragment(count: number, drawFragment: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawFragment(index)).join('');
}

export function drawSoil(random: Random): string {
  const color = `hsl(${random.nextInteger(15, 38)}, ${random.nextInteger(12, 42)}%, ${random.nextInteger(28, 60)}%)`;
  return `<filter id="soil" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="${random.nextFloat(0.06, 0.25)}" numOctaves="4" seed="${random.nextInteger(0, 9999)}"/>
      <feDiffuseLighting lighting-color="${color}" surfaceScale="${random.nextFloat(6, 18)}">
        <feDistantLight azimuth="${random.nextInteger(0, 359)}" elevation="50"/>
      </feDiffuseLighting>
    </filter><rect width="100" height="100" filter="url(#soil)"/>`;
}

export function drawHand(random: Random): string {
  const fingers = repeatFragment(
    4,
    (index) =>
      `<rect x="${26 + index * 12.5}" y="${[2, -6, -3, 8][index]}" width="11.5" height="55" rx="5.7" transform="rotate(${(index - 1.5) * random.nextFloat(1, 6)} 50 60)"/>`,
  );
  return `<filter id="skin" color-interpolation-filters="sRGB">
      <feGaussianBlur in="SourceAlpha" stdDeviation="2"/>
      <feDiffuseLighting surfaceScale="14"><feDistantLight azimuth="220" elevation="65"/></feDiffuseLighting>
      <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.1"/>
    </filter>
    <g filter="url(#skin)"><g fill="${random.pickItem(SKIN_COLORS)}" transform="rotate(${random.nextInteger(-100, 100)} 50 50)">
      ${fingers}<rect x="25" y="32" width="51" height="56" rx="18"/><rect x="34" y="70" width="34" height="70"/>
      <rect x="22" y="32" width="14" height="52" rx="7" transform="rotate(-38 32 80)"/>
      <path d="M28 52Q50 56 48 84M30 49Q52 52 68 64M42 42Q58 50 74 49" fill="none" stroke="#402010" stroke-opacity="0.3" stroke-width="0.6"/>
    </g></g>`;
}

export function drawSeedlings(random: Random): string {
  const leafLength = random.nextFloat(4, 11);
  const leafWidth = leafLength * random.nextFloat(0.15, 0.55);
  return repeatFragment(random.nextInteger(2, 9), () => {
    const leaves = repeatFragment(random.nextInteger(2, 5), (index) => {
      const color = `hsl(${random.nextInteger(75, 115)}, ${random.nextInteger(35, 60)}%, ${random.nextInteger(32, 55)}%)`;
      return `<path d="M0 0Q${leafLength / 2} ${leafWidth} ${leafLength} 0Q${leafLength / 2} ${-leafWidth} 0 0H${leafLength}" fill="${color}" stroke="#2c4a18" stroke-width="0.15" transform="rotate(${index * 140 + random.nextInteger(0, 60)})"/>`;
    });
    return `<g transform="translate(${random.nextInteger(12, 88)} ${random.nextInteger(12, 88)}) rotate(${random.nextInteger(0, 359)})">${leaves}</g>`;
  });
}

export function drawRoots(random: Random): string {
  const lightness = random.nextInteger(35, 75);
  const drawBranch = (x: number, y: number, angle: number, width: number): string => {
    if (width < 0.22) return '';
    const endX = x + Math.sin(angle) * 5;
    const endY = y + Math.cos(angle) * 5;
    return (
      `<path d="M${x} ${y}L${endX} ${endY}" stroke-width="${width}" stroke="hsl(35, 35%, ${lightness + random.nextInteger(-6, 6)}%)"/>` +
      drawBranch(endX, endY, angle * 0.9 + random.nextFloat(-0.45, 0.45), width * 0.86) +
      (random.nextFloat() < 0.6
        ? drawBranch(endX, endY, angle + random.nextFloat(-1.4, 1.4), width * 0.45)
        : '')
    );
  };
  const roots = repeatFragment(random.nextInteger(5, 14), () =>
    drawBranch(50, 28, random.nextFloat(-1.3, 1.3), random.nextFloat(0.8, 2)),
  );
  return `<g stroke-linecap="round" transform="rotate(${random.nextInteger(-90, 90)} 50 50)">
    <path d="M50 -20V28" stroke-width="3.5" stroke="hsl(${random.nextInteger(40, 95)}, 35%, 42%)"/>${roots}</g>`;
}

/** Rows of a chat or a settings list, in a light or a dark theme. */
export function drawPhoneScreen(random: Random): string {
  const [background, foreground, lightness] = random.pickItem([
    ['#fff', '#222', 88],
    ['#ece5dd', '#222', 85],
    ['#111b21', '#eee', 22],
  ] as const);
  const hue = random.pickItem([100, 140, 160, 210, 20]);
  const rowHeight = random.nextInteger(11, 19);
  const rows = repeatFragment(9, (index) => {
    const left = random.pickItem([14, 14, 36]);
    const top = 2 + index * rowHeight;
    const text = repeatFragment(random.nextInteger(10, 24), () =>
      random.pickItem([...'aeioustnrlmd   ']),
    );
    return `<circle cx="7" cy="${top + 5}" r="4" fill="hsl(${random.nextInteger(0, 359)}, 50%, 50%)"/>
      <rect x="${left}" y="${top}" width="60" height="${rowHeight - 3}" rx="2" fill="hsl(${hue}, ${left > 14 ? 60 : 0}%, ${lightness}%)"/>
      <text x="${left + 2}" y="${top + 6}" font-size="4" font-family="sans-serif" fill="${foreground}">${text}</text>`;
  });
  return `<rect width="100" height="100" fill="${background}"/>${rows}`;
}
