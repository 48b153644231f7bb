import type { VideoName } from '../../src/data/guide';
import {
  drawBox,
  drawBreakerPanel,
  drawCheck,
  drawLabel,
  drawLeaflet,
  drawLitOutlet,
  drawOutlet,
  drawSockets,
  drawStroke,
  drawWarning,
  easeBetween,
  INK,
  placeShape,
  SCENE,
} from './shapes';

export const SECONDS_PER_CAPTION = 3;

export interface Clip {
  captions: string[];
  /** Returns the SVG content of the frame at `seconds`. */
  drawScene(seconds: number): string[];
}

const WARM_WHITE = '#ffb057';
const CENTER_Y = 140;

function drawFaceplateFitting(seconds: number, fittedOutlet: string): string[] {
  const leafletOpacity = 1 - easeBetween(seconds, 2.6, 3.2);
  return [
    placeShape(110, CENTER_Y, drawLeaflet(), leafletOpacity),
    placeShape(320, CENTER_Y, drawBox(84, 150, INK.wall) + drawSockets()),
    placeShape(
      520 - 200 * easeBetween(seconds, 0.5, 2.2),
      CENTER_Y,
      drawBox(120, 176, INK.body, 16),
      0.85,
    ),
    placeShape(320, CENTER_Y, fittedOutlet, easeBetween(seconds, 2.1, 2.5)),
  ];
}

export const CLIPS: Record<VideoName, Clip> = {
  'breaker-off': {
    captions: [
      'Find the breaker for this outlet',
      'Switch it off, and keep it off',
      'Unsure? Call an electrician',
    ],
    drawScene: (seconds) => [
      placeShape(
        320 - 90 * easeBetween(seconds, 5.8, 6.5),
        CENTER_Y,
        drawBreakerPanel(1 - easeBetween(seconds, 3.3, 3.9)),
      ),
      placeShape(490, CENTER_Y, drawWarning(), easeBetween(seconds, 6.2, 6.8)),
    ],
  },
  'test-dead': {
    captions: [
      'Use a tester that you know works',
      'Test both sockets',
      'Any voltage? Stop. Call an electrician',
    ],
    drawScene: (seconds) => {
      const tester =
        drawStroke('M0 0h50', INK.paper, 7) +
        placeShape(
          120,
          0,
          drawBox(150, 46, INK.amber) + placeShape(0, 8, drawLabel('Tester', 22, INK.wall)),
        );
      return [
        placeShape(260, CENTER_Y, drawOutlet()),
        placeShape(
          400 - 125 * easeBetween(seconds, 1, 2.8),
          96 + 68 * easeBetween(seconds, 3.9, 4.6),
          tester,
        ),
        placeShape(160, 100, drawCheck(), easeBetween(seconds, 3.2, 3.6)),
        placeShape(160, 168, drawCheck(), easeBetween(seconds, 4.8, 5.2)),
      ];
    },
  },
  'fit-outlet': {
    captions: [
      'Keep the breaker off',
      'Follow the leaflet and local rules',
      'Unsure? Call an electrician',
    ],
    drawScene: (seconds) => [
      placeShape(130, CENTER_Y, drawLeaflet(), easeBetween(seconds, 0.5, 2)),
      placeShape(320, CENTER_Y, drawBox(104, 168, '#020617', 6)),
      placeShape(
        500 - 180 * easeBetween(seconds, 3.2, 5.8),
        CENTER_Y,
        drawBox(84, 150, INK.body) + drawSockets(),
      ),
      placeShape(500, CENTER_Y, drawWarning(), easeBetween(seconds, 6.2, 6.8)),
    ],
  },
  'faceplate-p': {
    captions: [
      'Attach it as the leaflet shows',
      'It holds the light and the sensors',
      'Give it a clear view of the room',
    ],
    drawScene: (seconds) => {
      const waves = [0, 1, 2].map((index) => {
        const phase = (seconds / 2 + index / 3) % 1;
        const distance = 85 + phase * 130;
        const arcs = `M${distance} -50q26 50 0 100M${-distance} -50q-26 50 0 100`;
        return placeShape(
          320,
          CENTER_Y,
          drawStroke(arcs, INK.blue, 5),
          (1 - phase) * easeBetween(seconds, 3.2, 4),
        );
      });
      return [...drawFaceplateFitting(seconds, drawLitOutlet([WARM_WHITE], 0)), ...waves];
    },
  },
  'faceplate-a': {
    captions: [
      'Attach it as the leaflet shows',
      'It holds the color lights',
      'Leave them room to shine',
    ],
    drawScene: (seconds) =>
      drawFaceplateFitting(
        seconds,
        drawLitOutlet(
          ['#fb7185', INK.amber, '#34d399', INK.blue],
          0.8 * easeBetween(seconds, 3.2, 5),
        ),
      ),
  },
  'power-on': {
    captions: [
      'Check that everything is covered',
      'Switch the breaker on',
      'Trips or smells? Off. Call an electrician',
    ],
    drawScene: (seconds) => [
      placeShape(210, CENTER_Y, drawBreakerPanel(easeBetween(seconds, 3.3, 3.9))),
      placeShape(490, CENTER_Y, drawOutlet()),
      placeShape(548, 60, drawCheck(), easeBetween(seconds, 0.8, 1.6)),
    ],
  },
  adaptive: {
    captions: [
      'In the dark, it uses your minimum',
      'As the room gets lighter, it rises',
      'In a lit room, it uses your maximum',
    ],
    drawScene: (seconds) => {
      const daylight = easeBetween(seconds, 2.8, 6.2);
      return [
        `<rect y="-64" width="${SCENE.width}" height="${SCENE.height}" fill="#64748b" opacity="${daylight * 0.45}"/>`,
        placeShape(320, CENTER_Y - 10, drawLitOutlet([WARM_WHITE], 0.25 + 0.75 * daylight)),
        placeShape(
          125,
          120,
          drawLabel('Room', 20, '#cbd5e1') +
            placeShape(0, 40, drawLabel(`${Math.round(daylight * 200)} lux`, 32)),
        ),
        placeShape(
          515,
          120,
          drawLabel('Nightlight', 20, '#cbd5e1') +
            placeShape(0, 40, drawLabel(`${Math.round(5 + daylight * 75)}%`, 32, INK.amber)),
        ),
      ];
    },
  },
  colors: {
    captions: [
      'Pick one color for all the lights',
      'Or pick a number to change just one',
      'A palette colors them all at once',
    ],
    drawScene: (seconds) => {
      const baseHue = 200 + 110 * easeBetween(seconds, 0.3, 2.6);
      const colors = [398, 372, 335, 285].map((paletteHue, index) => {
        const hue = index === 2 ? baseHue - 190 * easeBetween(seconds, 3.3, 4.6) : baseHue;
        return `hsl(${hue + (paletteHue - hue) * easeBetween(seconds, 6.2, 7.2)} 95% 60%)`;
      });
      return [placeShape(320, CENTER_Y - 10, drawLitOutlet(colors, 0.95))];
    },
  },
};
