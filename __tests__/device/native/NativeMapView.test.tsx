import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {PixelRatio, Platform, View} from 'react-native';
import type {MapViewHandle, MapViewProps} from '../../../device/MapView';
import NativeMapView from '../../../device/native/NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));

const center = {lat: 67.25, lon: 15.4};
const latLng = {latitude: 67.25, longitude: 15.4};
const route = {
  id: 'route',
  coordinates: [center, center],
  color: 'teal',
  widthDp: 5,
  zIndex: 21,
};
const PROPS: MapViewProps = {
  accessibilityLabel: 'Map',
  initialTarget: {center, zoom: 16},
  size: {width: 512, height: 600},
  padding: {top: 0, right: 0, bottom: 0, left: 0},
  isDark: false,
  isInteractive: true,
  isVisible: true,
  backgroundColor: 'ivory',
  tiles: {
    urlTemplate: '/{z}/{x}/{y}.png',
    cachePath: '/tiles',
    cacheMaxAgeS: 60,
    isOffline: true,
    minZoom: 12,
  },
  polylines: [],
  circles: [],
  markers: [],
  onRegionChange: () => {},
};

function renderMap(platform: 'ios' | 'android', props?: Partial<MapViewProps>) {
  jest.replaceProperty(Platform, 'OS', platform);
  const ref = createRef<MapViewHandle>();
  const commands = {animateCamera: jest.fn(), animateToRegion: jest.fn()};
  render(<NativeMapView {...PROPS} {...props} ref={ref} />, {
    createNodeMock: () => commands,
  });
  return {moveTo: ref.current!.moveTo, ...commands};
}

const findViews = (type: string) =>
  screen.UNSAFE_root.findAll(node => String(node.type) === type);
const getProps = (type: string) => findViews(type)[0].props;

afterEach(() => jest.restoreAllMocks());

test('replaces the map content with cached 512 px tiles', () => {
  renderMap('ios');

  expect(getProps('UrlTile')).toMatchObject({
    urlTemplate: '/{z}/{x}/{y}.png',
    tileCachePath: '/tiles',
    tileCacheMaxAge: 60,
    offlineMode: true,
    minimumZ: 12,
    tileSize: 512,
    shouldReplaceMapContent: true,
  });
});

test('draws the background colour below the tiles on Android', () => {
  renderMap('android');

  expect(getProps('MapView').mapType).toBe('none');
  expect(getProps('Circle').fillColor).toBe('ivory');
  expect(getProps('Circle').zIndex).toBeLessThan(getProps('UrlTile').zIndex);
});

test('passes the zoom as a complete camera on Android', () => {
  renderMap('android');

  expect(getProps('MapView').initialCamera).toMatchObject({
    zoom: 16,
    heading: 0,
    pitch: 0,
  });
});

test('passes the zoom as a region on iOS', () => {
  renderMap('ios');

  expect(getProps('MapView').initialRegion.longitudeDelta).toBeCloseTo(
    720 / 2 ** 16,
    9,
  );
});

test('applies an early move when the map is ready', () => {
  const {moveTo, animateCamera} = renderMap('android');
  moveTo({center, zoom: 10});

  getProps('MapView').onMapReady();

  expect(animateCamera.mock.calls).toEqual([
    [expect.objectContaining({zoom: 10}), {duration: 0}],
  ]);
});

test.each([
  {reportedZoom: 13, expectedZoom: 13},
  {reportedZoom: 15.99, expectedZoom: 16},
])(
  'follows at zoom $expectedZoom after the map reports $reportedZoom',
  ({reportedZoom, expectedZoom}) => {
    const {moveTo, animateToRegion} = renderMap('ios');
    getProps('MapView').onMapReady();
    getProps('MapView').onRegionChangeComplete({
      ...latLng,
      longitudeDelta: 720 / 2 ** reportedZoom,
    });

    moveTo({center});

    expect(animateToRegion.mock.calls[0][0].longitudeDelta).toBeCloseTo(
      720 / 2 ** expectedZoom,
      9,
    );
  },
);

test('does not report a marker press as a map press', () => {
  const onPress = jest.fn();
  renderMap('android', {onPress});

  for (const action of ['marker-press', 'press']) {
    getProps('MapView').onPress({nativeEvent: {action, coordinate: latLng}});
  }

  expect(onPress.mock.calls).toEqual([[center]]);
});

test('passes dashes in pixels and with butt caps on Android', () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  renderMap('android', {polylines: [{...route, dashPatternDp: [8, 6]}]});

  expect(getProps('Polyline')).toMatchObject({
    lineDashPattern: [24, 18],
    lineCap: 'butt',
  });
});

test('mounts a route again above a road that is added later on iOS', () => {
  renderMap('ios', {polylines: [route]});
  const [firstView] = findViews('Polyline');

  screen.rerender(
    <NativeMapView
      {...PROPS}
      polylines={[route, {...route, id: 'road', zIndex: 2}]}
    />,
  );

  expect(findViews('Polyline').map(view => view.props.zIndex)).toEqual([2, 21]);
  expect(findViews('Polyline').includes(firstView)).toBe(false);
});

describe('pin', () => {
  const onDragEnd = jest.fn();
  const pin = {
    id: 'pin',
    coordinate: center,
    content: <View />,
    contentKey: 'pin',
    size: {width: 48, height: 52},
    anchor: 'bottom' as const,
    zIndex: 1,
    onDragEnd,
  };

  test('is anchored at its tip on both platforms', () => {
    renderMap('ios', {markers: [pin]});

    expect(getProps('Marker')).toMatchObject({
      anchor: {x: 0.5, y: 1},
      centerOffset: {x: 0, y: -26},
    });
  });

  test('reports where it is dropped', () => {
    renderMap('ios', {markers: [pin]});

    getProps('Marker').onDragEnd({nativeEvent: {coordinate: latLng}});

    expect(getProps('Marker').draggable).toBe(true);
    expect(onDragEnd).toHaveBeenCalledWith(center);
  });
});

test.each([
  {platform: 'android', expectedCount: 0},
  {platform: 'ios', expectedCount: 1},
] as const)(
  'mounts $expectedCount covered maps on $platform',
  ({platform, expectedCount}) => {
    renderMap(platform, {isVisible: false});

    expect(findViews('MapView')).toHaveLength(expectedCount);
  },
);

describe('an Android map that was covered', () => {
  function coverAndRevealMap() {
    screen.rerender(<NativeMapView {...PROPS} isVisible={false} />);
    screen.rerender(<NativeMapView {...PROPS} />);
  }

  test('starts at its last camera', () => {
    const {moveTo} = renderMap('android');
    getProps('MapView').onMapReady();
    moveTo({center, zoom: 10});

    coverAndRevealMap();

    expect(getProps('MapView').initialCamera.zoom).toBe(10);
  });

  test('ignores a region that it reports before it is ready again', () => {
    renderMap('android');
    getProps('MapView').onMapReady();
    coverAndRevealMap();

    getProps('MapView').onRegionChangeComplete({...latLng, longitudeDelta: 90});
    coverAndRevealMap();

    expect(getProps('MapView').initialCamera.zoom).toBe(16);
  });
});
