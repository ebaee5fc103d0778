import {flushPromises} from '../../../dev/standIns/FakeClock';
import {createEnvironment} from '../../support/testApp';

const COORDINATE = {lat: 67.25, lon: 15.4};
const NOTIFICATION = {title: 'Recording', text: ''};

test('termination cancels the timers of the app', async () => {
  const {phone, clock} = createEnvironment();
  const callback = jest.fn();
  phone.launchApp().clock.setTimeout(callback, 1000);

  phone.terminateApp();
  await clock.advance(1000);

  expect(callback).not.toHaveBeenCalled();
});

test('a device call that is pending at termination never settles', async () => {
  const {phone} = createEnvironment();
  const callback = jest.fn();
  phone.launchApp().keyValueStore.getItem('key').then(callback, callback);

  phone.terminateApp();
  await flushPromises();

  expect(callback).not.toHaveBeenCalled();
});

test('background location buffers fixes while the app is terminated', async () => {
  const {phone} = createEnvironment();
  await phone.launchApp().backgroundLocation.start(NOTIFICATION);
  phone.terminateApp();

  phone.emitFix(COORDINATE);

  const fixes = await phone.launchApp().backgroundLocation.readFixes(10);
  expect(fixes).toMatchObject([COORDINATE]);
});

test('a fix in the background needs the background permission', async () => {
  const {phone} = createEnvironment();
  await phone.launchApp().backgroundLocation.start(NOTIFICATION);
  phone.permissions.setStatuses({backgroundLocation: 'blocked'});
  phone.lifecycle.setForeground(false);

  phone.emitFix(COORDINATE);

  expect(await phone.backgroundLocation.readFixes()).toEqual([]);
});

test('a URI is invalid after the documents directory moves', async () => {
  const {fileSystem} = createEnvironment().phone;
  await fileSystem.writeBase64('photos/a.jpg', btoa('photo'));
  const uri = fileSystem.getUri('photos/a.jpg');

  fileSystem.moveDocumentsDirectory();

  await expect(fileSystem.readUriAsBase64(uri)).rejects.toThrow('ENOENT');
});
