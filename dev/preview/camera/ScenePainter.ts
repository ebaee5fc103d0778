import seedrandom from 'seedrandom';

export type Point = [x: number, y: number];

/** Metres right of the centre line, above the road, and ahead of the camera. */
export type ScenePoint = [rightM: number, upM: number, aheadM: number];

const CAMERA_HEIGHT_M = 1.7;
const NEAREST_M = 1.5;
const FARTHEST_M = 400;

/** Distances ahead, from near to far, at about equal steps in the picture. */
export const DISTANCES_M = Array.from(
  {length: 121},
  (_, index) => NEAREST_M * (FARTHEST_M / NEAREST_M) ** (index / 120),
);

/** Draws in perspective along a road that bends, as seen from its right lane. */
export class ScenePainter {
  readonly width: number;
  readonly height: number;
  readonly horizonY: number;
  private readonly random: () => number;
  private readonly cameraRightM: number;
  private readonly curvature: number;

  constructor(
    readonly context: CanvasRenderingContext2D,
    seed: number,
  ) {
    ({width: this.width, height: this.height} = context.canvas);
    this.horizonY = this.height * 0.42;
    this.random = seedrandom(String(seed));
    this.cameraRightM = this.getRandom(1.6, 2.8);
    this.curvature = this.getRandom(0.0005, 0.001) * (seed % 2 ? 1 : -1);
  }

  getRandom(min: number, max: number): number {
    return min + this.random() * (max - min);
  }

  getPixelsPerMetre(aheadM: number): number {
    return (0.75 * Math.max(this.width, this.height)) / aheadM;
  }

  projectPoint([rightM, upM, aheadM]: ScenePoint): Point {
    const scale = this.getPixelsPerMetre(aheadM);
    const offsetM = rightM - this.cameraRightM + this.curvature * aheadM ** 2;
    return [
      this.width / 2 + offsetM * scale,
      this.horizonY + (CAMERA_HEIGHT_M - upM) * scale,
    ];
  }

  createGradient(fromY: number, toY: number, colors: string[]): CanvasGradient {
    const gradient = this.context.createLinearGradient(0, fromY, 0, toY);
    colors.forEach((color, index) =>
      gradient.addColorStop(index / (colors.length - 1), color),
    );
    return gradient;
  }

  fillPolygon(points: Point[], style: string | CanvasGradient): void {
    this.context.beginPath();
    points.forEach(point => this.context.lineTo(...point));
    this.context.fillStyle = style;
    this.context.fill();
  }

  fillFace(points: ScenePoint[], style: string | CanvasGradient): void {
    this.fillPolygon(
      points.map(point => this.projectPoint(point)),
      style,
    );
  }

  /** Fills the surface between two lines that run along the road. */
  fillBetweenLines(
    first: ScenePoint[],
    second: ScenePoint[],
    style: string | CanvasGradient,
  ): void {
    this.fillFace([...first, ...second.toReversed()], style);
  }

  /** A line along the whole road, with a random deviation of up to `jitterM`. */
  buildLine(rightM: number, upM = 0, jitterM = 0): ScenePoint[] {
    return DISTANCES_M.map(aheadM => [
      rightM + this.getRandom(-jitterM, jitterM),
      upM && upM + this.getRandom(-jitterM, jitterM),
      aheadM,
    ]);
  }
}
