import type {Bounds, Feature} from './features';

/** What the `map` template tag embeds in the page. */
export interface MapConfiguration {
  features: Feature[];
  featuresUrl: string;
  bounds: Bounds | null;
  /** Shown unless the loaded features come with their own notice. */
  notice: string;
  inputIds: Record<'lat' | 'lon' | 'radius' | 'reference', string>;
  iconsUrl: string;
  segmentsUrl: string;
  texts: Record<
    | 'zoomIn'
    | 'zoomOut'
    | 'cluster'
    | 'offNetwork'
    | 'copy'
    | 'copied'
    | 'passages',
    string
  >;
}
