import { range } from 'es-toolkit';
import { HEIGHT, WIDTH } from './canvas.js';

function cuttingMat({ canvas, palette }) {
  canvas.wash(palette.haze, palette.far);
  for (const at of range(10, WIDTH, 20)) {
    canvas.box(at, 0, 0.6, HEIGHT, palette.light, 0.3);
    canvas.box(0, at, WIDTH, 0.6, palette.light, 0.3);
  }
  canvas.disc(150, 100, 76, palette.light, 0.45);
}

/** Each part is a palette colour and an outline. */
const stillLife = (parts) => (scene) => {
  cuttingMat(scene);
  for (const [tone, outline] of parts) scene.canvas.shape(outline, scene.palette[tone]);
};

export const carbine = stillLife([
  [
    'near',
    '70,85 98,85 100,78 160,78 160,86 262,86 262,84 274,84 274,93 262,93 262,91 160,91 160,112 138,114 138,116 118,116 118,113 135,113 135,105 102,105 96,95 70,95',
  ],
  ['middle', '28,82 80,82 80,98 62,101 36,122 28,122'],
  ['middle', '105,104 121,104 117,118 109,138 94,134 103,114'],
  ['middle', '140,113 158,111 161,131 168,149 150,156 143,135'],
  ['middle', '161,79 222,81 222,97 161,99'],
  ['near', '224,87 231,64 235,64 237,87 233,87 232,74 228,87'],
  ['near', '104,79 106,69 113,69 115,79'],
  ['near', '126,79 128,74 123,74 123,62 149,62 149,74 144,74 146,79'],
  ['accent', '149,63 152,63 152,73 149,73'],
  ['far', '130,86 151,86 151,92 130,92'],
  ['near', '168,87 215,87 215,91 168,91'],
]);

export const boltAction = stillLife([
  ['near', '98,97 278,98 278,104 98,107'],
  [
    'middle',
    '24,107 72,104 84,109 98,104 208,104 206,114 132,121 104,120 92,132 80,127 28,140 24,138',
  ],
  [
    'near',
    '88,77 104,77 110,81 146,81 156,74 176,74 176,93 156,93 146,88 142,88 142,98 136,98 136,88 119,88 119,98 113,98 113,88 104,91 88,91',
  ],
  ['near', '124,74 132,74 132,82 124,82'],
  ['accent', '176,75 179,75 179,92 176,92'],
  ['near', '106,120 109,127 122,127 125,120 128,120 124,130 107,130 103,120'],
  ['near', '191,114 197,114 211,148 207,149 194,121 183,149 179,148'],
]);

export const pistol = stillLife([
  ['middle', '82,78 218,78 218,91 170,93 168,113 129,115 120,152 80,150 94,98 90,89 78,86'],
  ['haze', '135,94 163,94 162,107 132,109'],
  ['near', '140,92 146,92 144,100 148,106 141,103'],
  ['near', '86,56 90,56 91,51 98,51 98,56 212,56 213,51 217,51 218,56 222,57 222,80 84,80'],
  ['near', '78,149 122,151 122,158 77,156'],
  ['near', '101,101 123,101 114,142 90,141'],
  ['far', '142,58 166,58 166,67 142,67'],
  ['accent', '222,62 228,62 228,73 222,73'],
  ...range(94, 120, 6).map((x) => ['middle', `${x},61 ${x + 2},61 ${x},76 ${x - 2},76`]),
]);

export const goggles = stillLife([
  ['middle', '30,88 70,82 230,82 270,88 270,112 230,116 70,116 30,112'],
  [
    'near',
    '64,76 78,64 150,59 222,64 236,76 236,118 222,136 178,140 160,118 140,118 122,140 78,136 64,118',
  ],
  [
    'accent',
    '74,81 83,73 150,69 217,73 226,81 226,114 216,127 182,130 165,108 135,108 118,130 84,127 74,114',
  ],
  ['light', '112,72 130,71 100,128 86,127'],
  ['light', '137,70 142,70 110,129 105,129'],
]);

export function target(scene) {
  const { canvas, palette, random } = scene;
  cuttingMat(scene);
  ['near', 'light', 'middle', 'light', 'accent'].forEach((tone, ring) =>
    canvas.disc(150, 100, 74 - ring * 14, palette[tone]),
  );
  for (const angle of range(7)) {
    const spread = 6 + random() * 20;
    canvas.disc(152 + spread * Math.cos(angle), 98 + spread * Math.sin(angle), 3, palette.near);
  }
}

export function pellets({ canvas, palette, random }) {
  canvas.wash(palette.middle, palette.near);
  for (const cell of range(40)) {
    const x = (cell % 8) * 42 + random() * 10;
    const y = Math.floor(cell / 8) * 44 + 6 + random() * 12;
    canvas.disc(x + 2, y + 4, 16, palette.near, 0.5);
    canvas.disc(x, y, 16, random() < 0.2 ? palette.accent : palette.haze);
    canvas.disc(x - 3, y - 3, 11, palette.light, 0.5);
    canvas.disc(x - 6, y - 6, 3.5, '#ffffff', 0.9);
  }
}
