import { range } from 'es-toolkit';
import { HEIGHT, WIDTH } from './canvas.js';

/** Draws a rolling skyline, and returns its height at any x. */
function ridge({ canvas, random }, level, swing, colour) {
  const phase = random() * 9;
  const ground = (x) => level + swing * (Math.sin(x / 55 + phase) + Math.sin(x / 23 + phase) / 3);
  const skyline = range(0, WIDTH + 1, 5).map((x) => [x, ground(x)]);
  canvas.polygon([...skyline, [WIDTH, HEIGHT], [0, HEIGHT]], colour);
  return ground;
}

function cedars({ canvas, random }, positions, ground, size, colour) {
  for (const position of positions) {
    const x = position + random() * 12;
    const height = size * (0.7 + random() / 2);
    const top = ground(x) - height;
    canvas.box(x - height / 40, top + height / 2, height / 20, height * 0.6, colour);
    for (const tier of range(4)) {
      const y = top + height * tier * 0.17;
      const reach = height * (0.1 + tier * 0.04);
      const hem = y + height * 0.34;
      canvas.shape(`${x},${y} ${x + reach},${hem} ${x - reach},${hem}`, colour);
    }
  }
}

function sky({ canvas, palette, random }) {
  canvas.wash(palette.sky, palette.haze);
  const x = 70 + random() * 160;
  canvas.disc(x, 54, 30, palette.light, 0.2);
  canvas.disc(x, 54, 18, palette.light);
}

export function forest(scene) {
  const { far, middle, near } = scene.palette;
  sky(scene);
  ridge(scene, 100, 16, far);
  cedars(scene, range(-6, WIDTH, 17), ridge(scene, 148, 6, middle), 42, middle);
  cedars(scene, [4, 38, 236, 274], ridge(scene, 182, 4, near), 118, near);
}

export function flag(scene) {
  const { canvas, palette } = scene;
  forest(scene);
  canvas.shape(
    '130,74 152,69 172,77 196,73 188,92 197,110 172,114 152,106 130,111',
    palette.accent,
  );
  canvas.shape('152,69 172,77 172,114 152,106', palette.near, 0.15);
  canvas.box(127, 68, 3.5, 125, palette.near);
}

export function yard(scene) {
  const { canvas, palette, random } = scene;
  sky(scene);
  for (const x of range(0, WIDTH, 30)) canvas.box(x, 78 + random() * 40, 31, 100, palette.far);
  const containers = [
    [18, 126, palette.middle],
    [46, 80, palette.accent],
    [172, 126, palette.middle],
  ];
  for (const [x, y, colour] of containers) {
    canvas.box(x, y, 110, 45, colour);
    for (const rib of range(7, 104, 9)) canvas.box(x + rib, y + 5, 4, 35, palette.near, 0.25);
  }
  canvas.box(140, 144, 20, 28, palette.near);
  canvas.box(0, 171, WIDTH, 29, palette.near);
  for (const x of range(10, WIDTH, 50)) canvas.box(x, 185, 28, 2.5, palette.light, 0.5);
}
