import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {ThemeProvider} from 'react-native-paper';
import {Provider} from 'react-redux';
import {DependenciesContext} from '../../../components/common/DependenciesContext';
import {darkTheme, lightTheme} from '../../../components/common/theme';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import FakeMapView from '../../../dev/standIns/FakeMapView';
import type {DeviceComponents} from '../../../device/Dependencies';
import {getTileAt} from '../../../models/mapTile';
import {createStore} from '../../../redux/createStore';
import {ServicesContext} from '../../../screens/common/ServicesContext';
import RoadMap, {type RoadMapProps} from '../../../screens/map/RoadMap';
import {TILE_TIMEOUT_MS} from '../../../screens/map/useIsTileMissing';
import {MAX_MARKER_COUNT} from '../../../screens/map/useOverlays';
import {getTilePath} from '../../../services/map/tileFiles';
import {dragPin, getMapProps, panMap, pressMap} from '../../support/mapDriver';
import {actAsync} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const center = getE6Coordinate(1000);
const CENTER_TILE_PATH = getTilePath('light', getTileAt(center, 16));

async function renderMap(
  props: RoadMapProps = {},
  {isOnline = true, theme = lightTheme} = {},
) {
  const app = await launchAppWithRoadData();
  app.phone.network.setOnline(isOnline);
  const {services} = app;
  const store = createStore(services);
  const components = {MapView: FakeMapView} as DeviceComponents;
  render(<RoadMap target={{center}} {...props} />, {
    wrapper: ({children}) => (
      <DependenciesContext value={{device: services.device, components}}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <I18nextProvider i18n={services.translator}>
              <ThemeProvider theme={theme}>{children}</ThemeProvider>
            </I18nextProvider>
          </Provider>
        </ServicesContext>
      </DependenciesContext>
    ),
  });
  await actAsync();
  return app;
}

const updateMap = (props: RoadMapProps) =>
  actAsync(() => screen.rerender(<RoadMap {...props} />));

const listLineColors = () => getMapProps().polylines.map(line => line.color);

function buildMarker(metre: number) {
  return {
    id: `m${metre}`,
    coordinate: getE6Coordinate(metre),
    label: `Culvert ${metre}`,
    icon: 'pipe',
  };
}

describe('base map', () => {
  test('uses the tiles and the cache of the theme', async () => {
    await renderMap({}, {theme: darkTheme});

    expect(getMapProps().tiles).toMatchObject({
      urlTemplate: expect.stringContaining('/tiles/dark/{z}/{x}/{y}.png'),
      cachePath: '/containers/1/Documents/tiles/dark',
      isOffline: false,
    });
  });

  test('shows stored roads and names offline with an empty cache', async () => {
    await renderMap({}, {isOnline: false});

    expect(listLineColors()).toContain(lightTheme.mapColors.mainRoad);
    expect(
      screen.getByText('Follaveien', {includeHiddenElements: true}),
    ).toBeTruthy();
  });

  test('enlarges no overview tile to the next zoom', async () => {
    await renderMap({target: {center, zoom: 10.6}}, {isOnline: false});

    expect(getMapProps().tiles.minZoom).toBe(11);
  });

  test('draws no stored road when the tiles arrive', async () => {
    const {phone, clock} = await renderMap();
    await phone.fileSystem.writeBase64(CENTER_TILE_PATH, 'AAAA');

    await actAsync(() => clock.advance(TILE_TIMEOUT_MS));

    expect(getMapProps().polylines).toEqual([]);
  });

  test('shows stored roads to a moving vehicle whose connection carries no data', async () => {
    const {clock} = await renderMap();

    for (const metre of [1020, 1040, 1060]) {
      await updateMap({target: {center: getE6Coordinate(metre)}});
      await actAsync(() => clock.advance(1000));
    }

    await actAsync();
    expect(listLineColors()).toContain(lightTheme.mapColors.mainRoad);
  });

  test('removes the stored roads when a late tile arrives', async () => {
    const {phone, clock} = await renderMap();
    await actAsync(() => clock.advance(TILE_TIMEOUT_MS));
    await actAsync(() =>
      phone.fileSystem.writeBase64(CENTER_TILE_PATH, 'AAAA'),
    );

    await actAsync(() => clock.advance(2 * TILE_TIMEOUT_MS));

    expect(getMapProps().polylines).toEqual([]);
  });

  test('shows the scale', async () => {
    await renderMap({showsScale: true});

    expect(screen.getByLabelText('Scale: 50 m')).toBeTruthy();
  });

  test('shows the data credit', async () => {
    await renderMap({});

    expect(screen.getByText(/Statens vegvesen \(NLOD\)/)).toBeTruthy();
  });
});

describe('camera', () => {
  test('goes to street zoom for a late first target', async () => {
    await renderMap({target: undefined});

    await updateMap({target: {center}});

    expect(getMapProps().camera.zoom).toBe(16);
  });

  test('keeps the zoom of the user when the target moves', async () => {
    await renderMap();
    await panMap(center, 13);

    await updateMap({target: {center: getE6Coordinate(2000)}});

    expect(getMapProps().camera).toMatchObject({
      zoom: 13,
      center: {lat: expect.closeTo(getE6Coordinate(2000).lat, 6)},
    });
  });

  test('stays where the user panned while the target is equal', async () => {
    await renderMap();
    await panMap(getE6Coordinate(3000));

    await updateMap({target: {center: {...center}}, padding: {top: 100}});

    expect(getMapProps().camera.center).toEqual(getE6Coordinate(3000));
  });

  test('moves the target clear of a card that is measured later', async () => {
    await renderMap();

    await updateMap({target: {center}, padding: {top: 200}});

    expect(getMapProps().camera.center.lat).toBeCloseTo(
      getE6Coordinate(1092).lat,
      4,
    );
  });
});

describe('markers', () => {
  test('a press reports the id', async () => {
    const onMarkerPress = jest.fn();
    await renderMap({markers: [buildMarker(900)], onMarkerPress});

    fireEvent.press(screen.getByLabelText('Culvert 900'));

    expect(onMarkerPress).toHaveBeenCalledWith('m900');
  });

  test('over the limit, those nearest the centre are drawn', async () => {
    await renderMap({
      markers: Array.from({length: 210}, (_, metre) => buildMarker(metre)),
    });

    const ids = getMapProps().markers.map(({id}) => id);
    expect(ids).toHaveLength(MAX_MARKER_COUNT);
    expect(ids).toContain('m209');
  });

  test('overlapping markers become a count that zooms in on a press', async () => {
    const markers = Array.from({length: 30}, (_, index) =>
      buildMarker(index * 5),
    );
    await renderMap({markers, target: {center, zoom: 10}});

    fireEvent.press(screen.getByLabelText('30 markers. Zoom in'));

    expect(screen.getAllByLabelText(/^Culvert/)).toHaveLength(30);
  });

  test('a selected marker stays out of a cluster', async () => {
    const markers = Array.from({length: 30}, (_, metre) => ({
      ...buildMarker(metre),
      isSelected: metre === 7,
    }));

    await renderMap({markers, target: {center, zoom: 10}});

    expect(screen.getByLabelText('Culvert 7')).toBeTruthy();
  });

  test.each([dragPin, pressMap])('%p moves the pin', async movePin => {
    const onPinMove = jest.fn();
    await renderMap({pin: center, onPinMove});

    await movePin(getE6Coordinate(1050));

    expect(onPinMove).toHaveBeenCalledWith(getE6Coordinate(1050));
  });
});
