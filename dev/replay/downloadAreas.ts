import type {Services} from '../../services/createServices';
import {
  fetchRoadAreas,
  type RoadArea,
} from '../../services/roadData/roadDataApi';
import {UsageError} from '../stack/runScript';

/** Returns the downloaded areas: without `areaCodes`, all that the server has. */
export async function downloadAreas(
  {api, roads}: Services,
  areaCodes?: string[],
): Promise<RoadArea[]> {
  const areas = await fetchRoadAreas(api);
  const availableCodes = areas.map(({areaCode}) => areaCode);
  const downloadedAreas: RoadArea[] = [];
  for (const areaCode of areaCodes ?? availableCodes) {
    const area = areas.find(
      listedArea => Number(listedArea.areaCode) === Number(areaCode),
    );
    if (!area) {
      throw new UsageError(
        `The server has no area ${areaCode}. It has: ${availableCodes.join(', ')}.`,
      );
    }
    await roads.data.startDownload(area);
    const [failedDownload] = roads.data.state.get().downloads;
    if (failedDownload) {
      throw new UsageError(
        `The download of area ${areaCode} ended with status ${failedDownload.status}.`,
      );
    }
    downloadedAreas.push(area);
  }
  return downloadedAreas;
}
