import { clamp, range } from 'es-toolkit';
import { PNG } from 'pngjs';

/** Scenes are drawn on a grid of this size. */
export const WIDTH = 300;
export const HEIGHT = 200;

const SCALE = 2.4;
const COLUMNS = WIDTH * SCALE;
const ROWS = HEIGHT * SCALE;
const SAMPLES_PER_ROW = 4;

const channels = (colour) => [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

function crossings(points, y) {
  return points
    .flatMap(([x1, y1], index) => {
      const [x2, y2] = points[(index + 1) % points.length];
      return y1 <= y === y2 <= y ? [] : clamp(x1 + ((y - y1) * (x2 - x1)) / (y2 - y1), 0, COLUMNS);
    })
    .sort((a, b) => a - b);
}

/** Smooth-edged flat shapes, saved as a PNG. */
export function createCanvas() {
  const png = new PNG({ width: COLUMNS, height: ROWS });
  png.data.fill(255);
  const coverage = new Float32Array(COLUMNS);

  function paintRow(row, rgb, opacity, from = 0, to = COLUMNS) {
    for (let column = from; column < to; column += 1) {
      const at = (row * COLUMNS + column) * 4;
      const weight = coverage[column] * opacity;
      for (let channel = 0; channel < 3; channel += 1) {
        png.data[at + channel] += Math.round((rgb[channel] - png.data[at + channel]) * weight);
      }
    }
    coverage.fill(0, from, to);
  }

  function polygon(gridPoints, colour, opacity = 1) {
    const points = gridPoints.map(([x, y]) => [x * SCALE, y * SCALE]);
    const [columns, rows] = [COLUMNS, ROWS].map((size, axis) => {
      const values = points.map((point) => clamp(point[axis], 0, size));
      return [Math.floor(Math.min(...values)), Math.ceil(Math.max(...values))];
    });
    const rgb = channels(colour);
    for (const row of range(...rows)) {
      for (let sample = 0.5; sample < SAMPLES_PER_ROW; sample += 1) {
        const edges = crossings(points, row + sample / SAMPLES_PER_ROW);
        for (let pair = 0; pair < edges.length; pair += 2) {
          const [left, right] = [edges[pair], edges[pair + 1]];
          for (let x = Math.floor(left); x < right; x += 1) {
            coverage[x] += (Math.min(x + 1, right) - Math.max(x, left)) / SAMPLES_PER_ROW;
          }
        }
      }
      paintRow(row, rgb, opacity, ...columns);
    }
  }

  /** A polygon written as SVG writes one: 'x,y x,y …'. */
  const shape = (points, ...paint) =>
    polygon(
      points.split(' ').map((point) => point.split(',').map(Number)),
      ...paint,
    );

  const box = (x, y, width, height, ...paint) =>
    shape(`${x},${y} ${x + width},${y} ${x + width},${y + height} ${x},${y + height}`, ...paint);

  function disc(x, y, radius, ...paint) {
    const angles = range(48).map((step) => (step * Math.PI) / 24);
    polygon(
      angles.map((angle) => [x + radius * Math.cos(angle), y + radius * Math.sin(angle)]),
      ...paint,
    );
  }

  function wash(top, bottom) {
    box(0, 0, WIDTH, HEIGHT, top);
    for (const row of range(ROWS)) {
      coverage.fill(1);
      paintRow(row, channels(bottom), row / ROWS);
    }
  }

  return { polygon, shape, box, disc, wash, toPng: () => PNG.sync.write(png, { filterType: 1 }) };
}
