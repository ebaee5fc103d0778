import {DISTANCES_M, type ScenePainter, type ScenePoint} from './ScenePainter';

const HALF_WIDTH_M = 3.3;
const GUARDRAIL_RIGHT_M = 3.8;

/** The beam's profile from bottom to top: heights in metres, and the face's colour. */
const BEAM_FACES = [
  [0.44, 0.5, '#5f6b76'],
  [0.5, 0.57, '#c9d1d8'],
  [0.57, 0.64, '#75818c'],
  [0.64, 0.72, '#b9c3cb'],
  [0.72, 0.75, '#eef3f7'],
] as const;

/** From 0 to 1: how far a collision has bent the guardrail at `aheadM`. */
function getDamage(aheadM: number): number {
  return Math.exp(-(((aheadM - 6.5) / 1.3) ** 2));
}

function fillPatch(
  painter: ScenePainter,
  [rightM, , aheadM]: ScenePoint,
  [widthM, lengthM]: number[],
  color: string,
): void {
  painter.fillFace(
    [
      [rightM, 0, aheadM],
      [rightM + widthM, 0, aheadM],
      [rightM + widthM, 0, aheadM + lengthM],
      [rightM, 0, aheadM + lengthM],
    ],
    color,
  );
}

function fillPost(
  painter: ScenePainter,
  [rightM, fromM, aheadM]: ScenePoint,
  [widthM, toM, leanM = 0]: number[],
  color: string,
): void {
  painter.fillFace(
    [
      [rightM, fromM, aheadM],
      [rightM + widthM, fromM, aheadM],
      [rightM + widthM + leanM, toM, aheadM],
      [rightM + leanM, toM, aheadM],
    ],
    color,
  );
}

export function drawRoadSurface(painter: ScenePainter): void {
  const asphalt = painter.createGradient(painter.horizonY, painter.height, [
    '#aab6c3',
    '#67717d',
    '#565f69',
    '#4c545d',
  ]);
  painter.fillBetweenLines(
    painter.buildLine(-HALF_WIDTH_M, 0, 0.06),
    painter.buildLine(HALF_WIDTH_M, 0, 0.06),
    asphalt,
  );
  for (let aheadM = 3; aheadM < 250; aheadM += 9) {
    fillPatch(painter, [-0.06, 0, aheadM], [0.12, 4], '#e2b63c');
  }
  // Snow stays at the edges and between the wheel tracks.
  for (const rightM of [-3.2, -1.6, 0, 1.6, 3.2]) {
    for (let spreadM = 0.1; spreadM < 0.55; spreadM += 0.06) {
      painter.fillBetweenLines(
        painter.buildLine(rightM - spreadM, 0, 0.05),
        painter.buildLine(rightM + spreadM, 0, 0.05),
        `rgb(238 244 250 / ${Math.abs(rightM) > 3 ? 18 : 5}%)`,
      );
    }
  }
  for (let index = 0; index < 9000; index++) {
    const origin: ScenePoint = [
      painter.getRandom(-4, 7),
      0,
      1.6 * 16 ** painter.getRandom(0, 1),
    ];
    const color = index % 2 ? 'rgb(255 255 255 / 14%)' : 'rgb(60 84 116 / 7%)';
    fillPatch(
      painter,
      origin,
      [painter.getRandom(0.004, 0.03), painter.getRandom(0.01, 0.2)],
      color,
    );
  }
  for (const side of [-1, 1]) {
    const crest = painter.buildLine(side * 5, 0.55, 0.05);
    painter.fillBetweenLines(crest, painter.buildLine(side * 7), '#f7fafd');
    painter.fillBetweenLines(
      painter.buildLine(side * 4.2, 0, 0.08),
      crest,
      side < 0 ? '#cfdcec' : '#e6eef7',
    );
  }
}

export function drawSnowPoles(painter: ScenePainter): void {
  for (let aheadM = 188; aheadM > 10; aheadM -= 25) {
    for (const rightM of [-4.1, 4.1]) {
      fillPost(painter, [rightM, 0, aheadM], [0.05, 2], '#d9482b');
      fillPost(painter, [rightM, 1.55, aheadM], [0.05, 1.72], '#ffffff');
    }
  }
}

export function drawGuardrail(painter: ScenePainter): void {
  const buildBeamLine = (upM: number): ScenePoint[] =>
    DISTANCES_M.filter(aheadM => aheadM < 120).map(aheadM => [
      GUARDRAIL_RIGHT_M + 0.3 * getDamage(aheadM),
      upM - 0.05 * getDamage(aheadM),
      aheadM,
    ]);
  painter.fillBetweenLines(
    painter.buildLine(3.95),
    painter.buildLine(4.25),
    'rgb(90 120 165 / 16%)',
  );
  for (let aheadM = 115.5; aheadM > 2; aheadM -= 2) {
    const leanM = 0.3 * getDamage(aheadM);
    fillPost(
      painter,
      [GUARDRAIL_RIGHT_M + 0.03, 0, aheadM],
      [0.09, 0.7, leanM],
      '#56616b',
    );
    fillPost(
      painter,
      [GUARDRAIL_RIGHT_M + 0.03, 0, aheadM],
      [0.025, 0.7, leanM],
      '#97a3ad',
    );
  }
  for (const [fromM, toM, color] of BEAM_FACES) {
    painter.fillBetweenLines(buildBeamLine(fromM), buildBeamLine(toM), color);
  }
}
