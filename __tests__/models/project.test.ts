import {getDistanceM, offsetCoordinate} from '../../models/geometry';
import {projectFormSchema, suggestProject} from '../../models/project';

const POSITION = {lat: 67.26, lon: 15.39};

function buildProject(distanceM: number, radiusM: number) {
  return {
    name: 'Project',
    center: offsetCoordinate(POSITION, distanceM, 90),
    radiusM,
  };
}

test('suggests the nearest of the projects that contain the position', () => {
  const nearest = buildProject(300, 500);

  expect(suggestProject([buildProject(900, 5000), nearest], POSITION)).toBe(
    nearest,
  );
});

test('skips a nearer project whose radius does not reach the position', () => {
  const containingProject = buildProject(900, 1000);

  expect(
    suggestProject([buildProject(100, 50), containingProject], POSITION),
  ).toBe(containingProject);
});

test('suggests a project whose radius equals the distance', () => {
  const project = buildProject(500, 0);
  project.radiusM = getDistanceM(project.center, POSITION);

  expect(suggestProject([project], POSITION)).toBe(project);
});

test('suggests nothing outside every radius', () => {
  expect(suggestProject([buildProject(501, 500)], POSITION)).toBeNull();
});

test.each([
  ['50', 50],
  ['50 000', 50_000],
  ['49', undefined],
  ['50001', undefined],
  ['120.5', undefined],
  ['1,5', undefined],
  ['50.000', undefined],
  ['', undefined],
])('parses the typed radius %j as %s', (text, expected) => {
  expect(projectFormSchema.shape.radiusM.safeParse(text).data).toBe(expected);
});
