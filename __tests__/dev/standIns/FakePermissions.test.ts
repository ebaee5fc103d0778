import {
  buildPermissionStatuses,
  FakePermissions,
} from '../../../dev/standIns/FakePermissions';

test('the location prompt also grants precise location, and nothing else', async () => {
  const permissions = new FakePermissions();
  permissions.setStatuses(buildPermissionStatuses('requestable'));

  await permissions.requestPermission('location');

  expect(permissions.statuses).toEqual({
    location: 'granted',
    preciseLocation: 'granted',
    backgroundLocation: 'requestable',
    camera: 'requestable',
  });
});
