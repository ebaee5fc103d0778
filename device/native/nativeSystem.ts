import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Appearance, Linking, Share} from 'react-native';
import {getLocales} from 'react-native-localize';
import uuid from 'react-native-uuid';
import type {System} from '../System';

export const nativeSystem: System = {
  copyText: text => Clipboard.setString(text),
  async shareText(text) {
    await Share.share({message: text});
  },
  openUrl: url => Linking.openURL(url),
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  // The library uses Math.random, which Hermes seeds with 64 bits from the
  // operating system: unique enough for ids, but unfit for secrets.
  createUuid: () => uuid.v4(),
};
