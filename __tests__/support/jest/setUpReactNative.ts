import {configure} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset doubles the text size, which selects the compact layouts.
Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});

// The first render of a screen loads its modules, which is slow on a busy machine.
configure({asyncUtilTimeout: 10_000});
