import {expect, test} from '../../dev/browser/browserTest';
import {
  pressButton,
  selectCategory,
  takePhoto,
} from '../../dev/browser/registrationSteps';
import {createAccount} from '../../dev/stack/fixtures';

test('a photo registered offline reaches the server after a restart', async ({
  app,
  page,
  request,
  stack,
}) => {
  const account = await createAccount(stack);
  const pullItems = async (path: string) => {
    const response = await request.get(stack.serverUrl + path, {
      headers: {Authorization: `Bearer ${account.token}`},
    });
    return (await response.json()).items;
  };
  await app.openSignedIn(account);
  await app.setState({isOnline: false});

  await pressButton(page, 'Take stamped photo');
  await takePhoto(page);
  await pressButton(page, 'New registration');
  await selectCategory(page, 'Damage', 'Guardrail');
  await page.getByRole('textbox', {name: 'Comment'}).fill('Two posts bent');
  await pressButton(page, 'Save registration');
  await expect(
    page.getByRole('button', {name: 'Offline · 2 pending'}),
  ).toBeVisible();
  await app.restart();
  await page.getByRole('tab', {name: 'Register'}).click();
  await app.setState({isOnline: true});

  await expect(
    page.getByRole('button', {name: /Guardrail.*Synced/}),
  ).toBeVisible();
  const registrations = await pullItems('/registrations');
  expect(registrations).toMatchObject([
    {category: 'damage.guardrail', comment: 'Two posts bent'},
  ]);
  const [{id, roadRef}] = registrations;
  expect(await pullItems('/photos')).toMatchObject([
    {
      registrationId: id,
      stampText: expect.stringContaining(roadRef.label),
      width: 1200,
      height: 1600,
    },
  ]);
});
