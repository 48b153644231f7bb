export const SCENE = { width: 640, height: 360 };
export const INK = {
  wall: '#0b1120',
  body: '#273449',
  part: '#3a4a63',
  edge: '#7c8ba3',
  paper: '#f8fafc',
  amber: '#fcd34d',
  green: '#10b981',
  red: '#f87171',
  blue: '#60a5fa',
};

/** Eases from 0 at `startSeconds` to 1 at `endSeconds`. */
export function easeBetween(seconds: number, startSeconds: number, endSeconds: number): number {
  const progress = Math.min(1, Math.max(0, (seconds - startSeconds) / (endSeconds - startSeconds)));
  return progress * progress * (3 - 2 * progress);
}

export function placeShape(x: number, y: number, content: string, opacity = 1): string {
  return `<g transform="translate(${x} ${y})" opacity="${opacity}">${content}</g>`;
}

export function drawBox(width: number, height: number, fill: string, radius = 12): string {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" stroke="${INK.edge}" stroke-width="3"/>`;
}

export function drawLabel(text: string, size: number, fill = INK.paper): string {
  return `<text text-anchor="middle" font-size="${size}" fill="${fill}">${text}</text>`;
}

export function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawSockets(): string {
  const socket =
    drawBox(64, 56, INK.part, 20) + drawStroke('M-11 -13v12M11 -13v12M0 13v1', INK.wall, 6);
  return placeShape(0, -40, socket) + placeShape(0, 28, socket);
}

export function drawOutlet(): string {
  return drawBox(120, 176, INK.body, 16) + drawSockets();
}

/** An outlet whose lights have `colors`, at a `level` from 0 to 1. */
export function drawLitOutlet(colors: string[], level: number): string {
  const glows = colors.map((color, index) => {
    const x = ((index + 0.5) / colors.length - 0.5) * 250;
    return `<ellipse cx="${x}" cy="84" rx="${20 + 110 / colors.length}" ry="48" fill="${color}" opacity="${level}" style="filter:blur(22px)"/>`;
  });
  const ledWidth = 88 / colors.length;
  const leds = colors.map(
    (color, index) =>
      `<rect x="${-43 + index * ledWidth}" y="70" width="${ledWidth - 2}" height="8" rx="4" fill="${color}"/>`,
  );
  return glows.join('') + drawOutlet() + leds.join('');
}

/** `position` runs from 0 for off to 1 for on. */
export function drawBreakerPanel(position: number): string {
  const breakers = [-90, -30, 30, 90].map((x, index) => {
    const isOurs = index === 1;
    const lever = placeShape(
      0,
      22 - 44 * (isOurs ? position : 1),
      drawBox(32, 36, isOurs ? INK.amber : INK.part, 6),
    );
    return placeShape(x, -12, drawBox(44, 96, INK.wall, 8) + lever);
  });
  const label = position > 0.5 ? drawLabel('ON', 24, INK.amber) : drawLabel('OFF', 24, INK.green);
  return drawBox(280, 190, INK.body) + breakers.join('') + placeShape(-30, 72, label);
}

export function drawLeaflet(): string {
  return (
    drawBox(120, 160, INK.paper, 6) +
    placeShape(0, -44, drawLabel('Leaflet', 20, INK.wall)) +
    drawStroke('M-38 -16h76M-38 6h76M-38 28h76M-38 50h44', INK.edge, 6)
  );
}

export function drawCheck(): string {
  return `<circle r="22" fill="${INK.green}"/>` + drawStroke('M-10 1l7 7 13-15', INK.wall, 5);
}

export function drawWarning(): string {
  return (
    `<path d="M0 -52 58 48H-58z" fill="${INK.amber}" stroke="${INK.amber}" stroke-width="12" stroke-linejoin="round"/>` +
    drawStroke('M0 -16v30M0 34v1', INK.wall, 10)
  );
}
