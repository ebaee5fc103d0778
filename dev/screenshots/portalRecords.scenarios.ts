import {
  createRegistration,
  signInToNewOrganisation,
} from '../browser/portalRecordSteps';
import {setPortalLanguage} from '../browser/portalSteps';
import {callFixture} from '../stack/fixtures';
import {expect, signInToPortal, test} from './screenshotTest';

const FULL_PAGE = {fullPage: true};

for (const language of ['en', 'nb'] as const) {
  test.describe(language, () => {
    test.beforeEach(async ({portal}) => {
      await portal.goto('/portal/sign-in');
      await setPortalLanguage(portal, language);
    });

    test('map page', async ({portal, capturePortal}) => {
      const card = portal.locator('.map-selection');
      await signInToPortal(portal);
      await expect(portal.locator('.map-caption')).toBeVisible();
      await capturePortal(`map-today-${language}`);

      await portal.goto('/portal/map?period=week');
      await portal.locator('[data-selection-key^=track]').nth(3).click();
      await expect(card).toBeVisible();
      await capturePortal(`map-track-${language}`);

      await portal
        .locator('[data-selection-key^=registration]')
        .first()
        .click();
      await expect(card.locator('[href*=registrations]')).toBeVisible();
      await capturePortal(`map-registration-${language}`);

      await portal.keyboard.press('Escape');
      await portal.getByRole('searchbox').fill('gata');
      await expect(portal.locator('.map-search button').first()).toBeVisible();
      await capturePortal(`map-search-${language}`);

      await portal.getByRole('searchbox').fill('e6 s12 m1500');
      await portal.keyboard.press('Enter');
      await expect(portal.locator('.map-popup')).toBeVisible();
      await capturePortal(`map-reference-${language}`);

      await portal.routeWebSocket('**/portal/live', socket => socket.close());
      await portal.route('**/portal/map/features?*', route => route.abort());
      await portal.goto('/portal/map?start=2020-01-01&end=2020-01-31');
      await capturePortal(`map-empty-offline-${language}`);
    });

    test('unattached photos', async ({portal, capturePortal, stack}) => {
      const userId = await signInToNewOrganisation(portal, stack);
      await portal.goto('/portal/photos');
      await capturePortal(`photos-empty-${language}`);

      const {id} = await createRegistration(stack, userId, {photoCount: 3});
      await callFixture(stack, 'registrations.detach_photos', {
        registrationId: id,
      });
      await portal.reload();
      await capturePortal(`photos-${language}`);
    });

    test('moved track', async ({portal, capturePortal, stack}) => {
      const userId = await signInToNewOrganisation(portal, stack);
      const project = await callFixture<{id: string}>(
        stack,
        'route_coverage.create_project',
        {userId},
      );
      const track = await callFixture<{id: string}>(
        stack,
        'tracks.create_track',
        {userId, projectId: project.id},
      );
      await portal.goto(`/portal/tracks/${track.id}`);
      await portal.locator('[data-open-dialog]').click();
      await portal.locator('dialog select').selectOption('');
      await portal.locator('dialog .button-primary').click();
      await expect(portal.locator('.timeline')).toBeVisible();
      await capturePortal(`track-history-${language}`, FULL_PAGE);
    });

    test('registration pages', async ({portal, capturePortal}) => {
      await signInToPortal(portal);
      await portal.goto('/portal/registrations');
      await portal.locator('[name=finding]').first().check();
      await portal.locator('main summary').click();
      await capturePortal(`registrations-${language}`);

      await portal.goto('/portal/registrations?status=ordered');
      await portal.locator('.row-link').first().click();
      await expect(portal.locator('.map-marker')).toBeVisible();
      await capturePortal(`registration-${language}`, FULL_PAGE);

      await portal.locator('.photo-gallery > a').first().click();
      await capturePortal(`registration-photo-${language}`);

      await portal.goto(
        '/portal/registrations?start=2021-01-01&end=2020-01-01',
      );
      await capturePortal(`registrations-invalid-${language}`);
    });

    test('track pages', async ({portal, capturePortal}) => {
      await signInToPortal(portal);
      await portal.goto('/portal/tracks');
      await capturePortal(`tracks-${language}`);

      await portal.locator('.row-link').nth(3).click();
      await portal.locator('td .time-button').nth(1).click();
      await portal.evaluate(() => window.scrollTo(0, 0));
      await capturePortal(`track-${language}`, FULL_PAGE);

      await portal.locator('[data-open-dialog]').click();
      await capturePortal(`track-project-${language}`);
    });

    test('empty and deleted', async ({portal, capturePortal, stack}) => {
      const userId = await signInToNewOrganisation(portal, stack);
      for (const section of ['registrations', 'tracks']) {
        await portal.goto(`/portal/${section}`);
        await capturePortal(`${section}-empty-${language}`);
      }

      const fields = {photoCount: 3, comment: 'Two posts are bent.'};
      const {id: registrationId} = await createRegistration(
        stack,
        userId,
        fields,
      );
      await callFixture(stack, 'registrations.edit_registration', {
        registrationId,
        comment: 'Four posts are bent, and the rail is loose.',
      });
      await callFixture(stack, 'registrations.remove_photo', {registrationId});
      await callFixture(stack, 'registrations.delete_registration', {
        registrationId,
      });
      await portal.goto('/portal/registrations?status=deleted');
      await capturePortal(`registrations-deleted-${language}`);
      await portal.goto(`/portal/registrations/${registrationId}`);
      await capturePortal(`registration-history-${language}`, FULL_PAGE);
    });
  });
}
