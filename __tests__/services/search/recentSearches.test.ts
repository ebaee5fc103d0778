import {buildSearchResult} from '../../../models/searchResult';
import type {UserContext} from '../../../services/contexts';
import {
  addRecentSearch,
  loadRecentSearches,
} from '../../../services/search/recentSearches';
import {launchSignedInApp} from '../../support/testApp';

async function addSearches(context: UserContext, labels: string[]) {
  for (const label of labels) {
    await addRecentSearch(
      context,
      buildSearchResult({kind: 'road', label, lat: 67, lon: 15}),
    );
  }
}

test('a repeated search moves to the top', async () => {
  const {userServices} = await launchSignedInApp();

  await addSearches(userServices, ['EV6', 'RV80', 'EV6']);

  expect(await loadRecentSearches(userServices)).toMatchObject([
    {label: 'EV6'},
    {label: 'RV80'},
  ]);
});

test('keeps at most ten searches', async () => {
  const {userServices} = await launchSignedInApp();

  await addSearches(
    userServices,
    Array.from({length: 12}, (_, index) => `FV${index}`),
  );

  expect(await loadRecentSearches(userServices)).toHaveLength(10);
});

test('another user of the phone does not see the searches', async () => {
  const {server, userServices} = await launchSignedInApp();

  await addSearches(userServices, ['EV6']);

  const otherContext = {...userServices, user: server.accounts.createUser()};
  expect(await loadRecentSearches(otherContext)).toEqual([]);
});
