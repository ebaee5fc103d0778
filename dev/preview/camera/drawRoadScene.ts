import {drawForest, drawLandscape} from './drawLandscape';
import {drawGuardrail, drawRoadSurface, drawSnowPoles} from './drawRoad';
import {ScenePainter} from './ScenePainter';

interface SceneOptions {
  seed: number;
  isNight: boolean;
  isTorchOn: boolean;
}

/** The light's colours, from the middle of the road to the picture's corners. */
const LIGHT_COLORS = {
  day: ['#ffffff', '#ffffff', '#f3f6fa', '#ccd5e2'],
  headlights: ['#d8ccb2', '#4c5568', '#141d33', '#070c1a'],
  torch: ['#fffaf0', '#a3a7b0', '#222c44', '#070c1a'],
};

function applyLight(
  {context, width, height}: ScenePainter,
  colors: string[],
): void {
  const [x, y] = [width * 0.56, height * 0.66];
  const light = context.createRadialGradient(
    x,
    y,
    0,
    x,
    y,
    Math.hypot(width, height) * 0.55,
  );
  colors.forEach((color, index) =>
    light.addColorStop(index / (colors.length - 1), color),
  );
  context.globalCompositeOperation = 'multiply';
  context.fillStyle = light;
  context.fillRect(0, 0, width, height);
  context.globalCompositeOperation = 'source-over';
}

/** Fills the canvas with a winter road and a bent guardrail. */
export function drawRoadScene(
  context: CanvasRenderingContext2D,
  {seed, isNight, isTorchOn}: SceneOptions,
): void {
  const painter = new ScenePainter(context, seed);
  drawLandscape(painter);
  drawRoadSurface(painter);
  drawForest(painter);
  drawSnowPoles(painter);
  drawGuardrail(painter);
  const nightLight = isTorchOn ? 'torch' : 'headlights';
  applyLight(painter, LIGHT_COLORS[isNight ? nightLight : 'day']);
}
