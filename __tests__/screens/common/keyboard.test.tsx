import {fireEvent, render, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  ScrollView,
  TextInput,
} from 'react-native';
import ScrollContent from '../../../components/common/ScrollContent';
import {openForm} from '../../support/registrationDriver';
import {actAsync} from '../../support/renderApp';

function setKeyboardVisible(isVisible: boolean) {
  return actAsync(() =>
    DeviceEventEmitter.emit(
      isVisible ? 'keyboardDidShow' : 'keyboardDidHide',
      {},
    ),
  );
}

function setWindowSize(width: number, height: number) {
  Dimensions.set({window: {width, height, scale: 3, fontScale: 1}});
}

const querySaveButton = () =>
  screen.queryByRole('button', {name: 'Save registration'});

afterEach(() => setKeyboardVisible(false));

test.each([
  {fieldTop: 400, expectedCalls: [[{y: 236}]]},
  {fieldTop: 100, expectedCalls: []},
])(
  'the keyboard scrolls a 300 dp view only as far as a field at $fieldTop dp needs',
  async ({fieldTop, expectedCalls}) => {
    const scrollMock = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    const focusSpy = jest.spyOn(
      TextInput.State,
      'currentlyFocusedInput',
    ) as jest.Mock;
    focusSpy.mockReturnValueOnce({
      measureLayout: (
        _ancestor: unknown,
        onSuccess: (...frame: number[]) => void,
      ) => onSuccess(0, fieldTop, 360, 100),
    });
    render(<ScrollContent>{null}</ScrollContent>);
    fireEvent(screen.root, 'layout', {nativeEvent: {layout: {height: 300}}});

    await setKeyboardVisible(true);

    expect(scrollMock.mock.calls).toEqual(expectedCalls);
  },
);

test('the footer stays above the keyboard in portrait', async () => {
  setWindowSize(360, 640);
  await openForm();

  await setKeyboardVisible(true);

  expect(querySaveButton()).toBeOnTheScreen();
});

describe('in landscape', () => {
  beforeEach(async () => {
    setWindowSize(844, 390);
    await openForm();
    await setKeyboardVisible(true);
  });

  test('the footer is hidden while the keyboard is open', () => {
    expect(querySaveButton()).toBeNull();
  });

  test('the footer returns when the keyboard closes', async () => {
    await setKeyboardVisible(false);

    expect(querySaveButton()).toBeOnTheScreen();
  });
});
