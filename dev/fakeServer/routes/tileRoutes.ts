import {getBoundsCenter} from '../../../models/geometry';
import {getTileAt, MAP_THEMES} from '../../../models/mapTile';
import {createNotFoundError} from '../HttpError';
import type {ServerCore} from '../serverCore';
import type {RoadState} from './roadRoutes';

const ZOOMS_BY_PAGE = [4, 10];
const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

export function addTileRoutes({router, roads}: ServerCore & RoadState): void {
  router.get('/roaddata/areas/{code}/tiles', ({params, query}) => {
    const center = getBoundsCenter(roads.getArea(params.code).bounds);
    const page = Number(query.page ?? 1);
    if (page > ZOOMS_BY_PAGE.length) {
      throw createNotFoundError();
    }
    const tile = getTileAt(center, ZOOMS_BY_PAGE[page - 1]);
    return {
      page,
      pageCount: ZOOMS_BY_PAGE.length,
      tiles: MAP_THEMES.map(theme => ({...tile, theme, png: ONE_PIXEL_PNG})),
    };
  });
}
