import type {Point, ScenePainter} from './ScenePainter';

/** Midpoint displacement: each pass halves the step and the roughness. */
function buildRidge(painter: ScenePainter, heightPx: number): Point[] {
  let heights = [1, 0.75, 0.35, 0.7, 1].map(
    fraction => fraction * heightPx * painter.getRandom(0.7, 1.2),
  );
  for (let roughnessPx = heightPx / 5; roughnessPx > 1; roughnessPx /= 1.9) {
    heights = heights.flatMap((height, index, all) =>
      index === 0
        ? [height]
        : [
            (all[index - 1] + height) / 2 +
              painter.getRandom(-roughnessPx, roughnessPx),
            height,
          ],
    );
  }
  return heights.map((height, index) => [
    (index * painter.width) / (heights.length - 1),
    painter.horizonY - height,
  ]);
}

function drawMountain(
  painter: ScenePainter,
  heightPx: number,
  colors: string[],
  rockColor: string,
): void {
  const {context, width, horizonY} = painter;
  const ridge = buildRidge(painter, heightPx);
  painter.fillPolygon(
    [...ridge, [width, horizonY + 8], [0, horizonY + 8]],
    painter.createGradient(horizonY - heightPx, horizonY, colors),
  );
  context.save();
  context.clip();
  for (let index = 0; index < 900; index++) {
    const [x, ridgeY] = ridge[Math.floor(painter.getRandom(0, ridge.length))];
    const y = ridgeY + painter.getRandom(0, 1) ** 2 * heightPx * 0.7;
    const length = painter.getRandom(6, 46);
    const slant =
      (x < width / 2 ? 1 : -1) * length * painter.getRandom(0.2, 0.9);
    painter.fillPolygon(
      [
        [x, y],
        [x + painter.getRandom(3, 12), y + length / 4],
        [x + slant, y + length],
      ],
      rockColor,
    );
  }
  context.restore();
}

function drawSpruce(
  painter: ScenePainter,
  rightM: number,
  aheadM: number,
): void {
  const heightM = painter.getRandom(5, 11);
  const haze = Math.min(aheadM / 300, 1);
  const color = `hsl(${165 + 45 * haze} ${22 - 4 * haze}% ${painter.getRandom(12, 18) + 42 * haze}%)`;
  for (let fraction = 0.08; fraction < 0.95; fraction += 0.07) {
    const getReachM = () =>
      (1 - fraction) * heightM * painter.getRandom(0.17, 0.26);
    const [leftM, otherM] = [rightM - getReachM(), rightM + getReachM()];
    const baseM = fraction * heightM;
    const topM = baseM + 0.17 * heightM;
    painter.fillFace(
      [
        [leftM, baseM, aheadM],
        [rightM, topM, aheadM],
        [otherM, baseM, aheadM],
        [rightM, baseM + 0.15, aheadM],
      ],
      color,
    );
    painter.fillFace(
      [
        [leftM + 0.1, baseM + 0.15, aheadM],
        [rightM - 0.1, topM - 0.4, aheadM],
        [(leftM + rightM) / 2, baseM + 0.3, aheadM],
      ],
      'rgb(240 246 252 / 55%)',
    );
  }
}

export function drawLandscape(painter: ScenePainter): void {
  const {context, width, height, horizonY} = painter;
  context.fillStyle = painter.createGradient(0, horizonY, [
    '#6f9fcf',
    '#b5cfe6',
    '#f6e6d6',
  ]);
  context.fillRect(0, 0, width, height);
  drawMountain(
    painter,
    horizonY * 0.62,
    ['#fdf6f1', '#d3dfee', '#c3d2e4'],
    'rgb(92 112 146 / 22%)',
  );
  drawMountain(
    painter,
    horizonY * 0.24,
    ['#8fa4b8', '#b4c3d3'],
    'rgb(48 72 88 / 22%)',
  );
  context.fillStyle = painter.createGradient(horizonY, height, [
    '#d5e0ec',
    '#f4f8fc',
    '#ffffff',
  ]);
  context.fillRect(0, horizonY + 4, width, height);
}

export function drawForest(painter: ScenePainter): void {
  for (let aheadM = 330; aheadM > 24; aheadM *= 0.988) {
    const side = Math.sign(painter.getRandom(-1, 1));
    drawSpruce(
      painter,
      side * painter.getRandom(10, 12 + aheadM * 0.5),
      aheadM,
    );
  }
}
