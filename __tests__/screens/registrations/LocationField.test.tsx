import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {driveThrough, driveToMetre} from '../../support/appEvents';
import {
  dragPin,
  getMapProps,
  longPressMap,
  pressMap,
} from '../../support/mapDriver';
import {renderOnRoad} from '../../support/navigatorDriver';
import {createProject} from '../../support/registrationBuilders';
import {openForm, saveForm} from '../../support/registrationDriver';
import {actAsync} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import {emitFixes} from '../../support/testApp';
import {enterText, pressButton, selectOption} from '../../support/userActions';

async function movePinToMetre(metre: number) {
  await pressButton('Adjust position');
  await dragPin(getE6Coordinate(metre));
  await pressButton('Use this position');
}

describe('position', () => {
  test('is taken when the form opens, and stays while the vehicle moves', async () => {
    const app = await openForm();

    await driveToMetre(app, 4240);

    expect(await saveForm(app)).toMatchObject({
      accuracyM: 4,
      roadRef: {metre: 4219},
    });
  });

  test('is saved with its accuracy when that is low', async () => {
    const app = await renderOnRoad();
    await actAsync(() =>
      emitFixes(app, [{...getE6Coordinate(4219), accuracyM: 40}]),
    );

    await pressButton('New registration');

    expect(screen.getByText(/Low accuracy ±40 m/)).toBeOnTheScreen();
    expect(await saveForm(app)).toMatchObject({accuracyM: 40});
  });

  test('comes from the long-pressed point for "New registration here"', async () => {
    const app = await renderOnRoad();

    await longPressMap(getE6Coordinate(3000));
    await pressButton('New registration here');

    expect(await saveForm(app)).toMatchObject({
      accuracyM: null,
      roadRef: {metre: 3000},
    });
  });

  test('gets a new reference and project from a dragged pin', async () => {
    const app = await launchAppWithRoadData();
    const projectId = await createProject(app, {center: getE6Coordinate(5500)});
    await openForm(app);

    await movePinToMetre(5400);

    expect(await saveForm(app)).toMatchObject({
      projectId,
      accuracyM: null,
      roadRef: {metre: 5400},
    });
  });

  test('loses its reference when the pin is dragged off the road', async () => {
    const app = await openForm();

    await pressButton('Adjust position');
    await dragPin(getE6Coordinate(4219, 200));
    await pressButton('Use this position');

    expect(await saveForm(app)).toMatchObject({
      ...getE6Coordinate(4219, 200),
      roadRef: null,
    });
  });

  test('is that of the later of two quick taps', async () => {
    const app = await openForm();
    await pressButton('Adjust position');

    await actAsync(() => {
      getMapProps().onPress?.(getE6Coordinate(4000, 900));
      getMapProps().onPress?.(getE6Coordinate(4700));
    });
    await pressButton('Use this position');

    expect(await saveForm(app)).toMatchObject({roadRef: {metre: 4700}});
  });

  test('does not replace a project that the user chose', async () => {
    const app = await launchAppWithRoadData();
    await createProject(app, {center: getE6Coordinate(5500)});
    const projectId = await createProject(app, {
      name: 'Winter contract',
      center: getE6Coordinate(0),
    });
    await openForm(app);
    await pressButton('Project: No project');
    await selectOption('Winter contract');

    await movePinToMetre(5400);

    expect(await saveForm(app)).toMatchObject({projectId});
  });
});

describe('without a fresh fix', () => {
  async function openFormInTunnel() {
    const app = await renderOnRoad();
    await actAsync(() => app.clock.advance(10_000));
    await pressButton('New registration');
    return app;
  }

  test.each([
    [9_999, 'Finding your position…'],
    [10_000, 'No fresh GPS position'],
  ])('after %i ms the form says "%s"', async (elapsedMs, expected) => {
    const app = await openFormInTunnel();

    await actAsync(() => app.clock.advance(elapsedMs));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the form stops waiting when location services are off', async () => {
    const {phone} = await openFormInTunnel();

    await actAsync(() => phone.geolocation.setAvailable(false));

    expect(screen.getByText('No fresh GPS position')).toBeOnTheScreen();
  });

  test('Save is disabled while the form waits for a fix', async () => {
    await openFormInTunnel();

    expect(
      screen.getByRole('button', {name: 'Save registration'}),
    ).toBeDisabled();
  });

  test('the form refuses to save the stale position', async () => {
    const app = await openFormInTunnel();
    await actAsync(() => app.clock.advance(10_000));

    expect(await saveForm(app)).toBeUndefined();
    expect(
      screen.getByText('Set the position before you save.'),
    ).toBeOnTheScreen();
  });

  test('a typed reference sets the position', async () => {
    const app = await openFormInTunnel();

    await pressButton('Type reference');
    await enterText('Road reference', 'e6 s141 d1 m4800');
    await pressButton(/EV6 S141D1 m4800/);
    await pressButton('Use this position');

    expect(await saveForm(app)).toMatchObject({
      lat: expect.closeTo(getE6Coordinate(4800).lat, 5),
      roadRef: {metre: 4800},
    });
  });

  test('a pin sets the position', async () => {
    const app = await openFormInTunnel();

    await pressButton('Place pin');
    await pressMap(getE6Coordinate(4700));
    await pressButton('Use this position');

    expect(await saveForm(app)).toMatchObject({roadRef: {metre: 4700}});
  });

  test('a fix right after the form opens is taken', async () => {
    const app = await openFormInTunnel();

    await driveToMetre(app, 4230);

    expect(await saveForm(app)).toMatchObject({roadRef: {metre: 4230}});
  });

  test('an accurate fix replaces a coarse first one', async () => {
    const app = await openFormInTunnel();

    await driveThrough(app, {...getE6Coordinate(3900), accuracyM: 400});
    await driveToMetre(app, 4230);

    expect(await saveForm(app)).toMatchObject({roadRef: {metre: 4230}});
  });

  test('a coarse fix is taken when no accurate one follows', async () => {
    const app = await openFormInTunnel();

    await driveThrough(app, {...getE6Coordinate(4230), accuracyM: 40});
    await actAsync(() => app.clock.advance(9_000));

    expect(await saveForm(app)).toMatchObject({accuracyM: 40});
  });

  test('a fix that is taken starts no draft', async () => {
    const app = await openFormInTunnel();

    await driveToMetre(app, 4230);

    expect(screen.queryByText('Draft saved')).toBeNull();
  });

  test('a fix after a minute with stopped timers is only offered', async () => {
    const app = await openFormInTunnel();

    app.clock.setTime(app.clock.now() + 60_000);
    await driveToMetre(app, 5500);

    expect(screen.queryByText('EV6 S141D1 m5500')).toBeNull();
    expect(
      screen.getByRole('button', {name: 'Use my position'}),
    ).toBeOnTheScreen();
  });
});
