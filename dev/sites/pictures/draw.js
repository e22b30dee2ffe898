import { zipObject } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { createCanvas } from './canvas.js';
import * as gear from './gear.js';
import * as places from './places.js';

const SUBJECTS = { ...gear, ...places };

const TONES = ['sky', 'haze', 'light', 'far', 'middle', 'near', 'accent'];
const PALETTES = {
  moss: ['#9cc5b4', '#e6ecc8', '#fffbe6', '#93b088', '#4d7355', '#1c3027', '#f2a033'],
  dusk: ['#d9785b', '#f9d9a0', '#fff3d6', '#c78a6e', '#7c4c4a', '#2e2029', '#f5b53f'],
  frost: ['#86add1', '#e7f0f6', '#ffffff', '#9db6cb', '#526f8c', '#1c2a3b', '#e8604c'],
  sand: ['#8fbcc7', '#f3e6c8', '#fffaf0', '#ccb080', '#8a6d42', '#2c2720', '#de6b35'],
  night: ['#101a38', '#56709e', '#eef2d8', '#33477a', '#1e2c52', '#0a1024', '#7fe08a'],
};

/** Seeded, so an article's picture is the same on every run. */
function randomFrom(seed) {
  let draws = 0;
  return () => createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt16BE() / 2 ** 16;
}

/** An article's `picture` names a subject and a palette, such as 'forest dusk'. */
export function drawPicture({ slug, picture }) {
  const [subject, colours] = picture.split(' ');
  const canvas = createCanvas();
  const palette = zipObject(TONES, PALETTES[colours]);
  SUBJECTS[subject]({ canvas, palette, random: randomFrom(slug) });
  return canvas.toPng();
}
