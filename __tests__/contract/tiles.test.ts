import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../services/api/types';
import {backend} from '../support/backend';

let client: AxiosInstance;
let areaCode: string;

function getPage(page: number) {
  return client.get<Schemas['OverviewPage']>(
    `/roaddata/areas/${areaCode}/tiles`,
    {params: {page}},
  );
}

beforeAll(async () => {
  ({client} = await backend.createAccount());
  [{areaCode}] = (await client.get('/roaddata/areas')).data;
});

test('the overview starts with a zoom 4 PNG in each theme', async () => {
  const {tiles} = (await getPage(1)).data;

  expect(
    tiles
      .slice(0, 2)
      .map(({theme, zoom, png}) => [theme, zoom, atob(png).slice(1, 4)]),
  ).toEqual([
    ['light', 4, 'PNG'],
    ['dark', 4, 'PNG'],
  ]);
});

test('an overview page after the last one is not found', async () => {
  const {pageCount} = (await getPage(1)).data;

  expect((await getPage(pageCount + 1)).status).toBe(404);
});
