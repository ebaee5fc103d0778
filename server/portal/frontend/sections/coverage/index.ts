import './coverage.css';
import './history.css';
import {registerBehavior} from '../../shell/behaviors';
import {mountPassageFinder, mountPassageResults} from './passageFinder';
import {mountPeriodPresets} from './periodPresets';
import {mountRouteEditor, mountRoutePreview} from './routeEditor';

registerBehavior('[data-period-presets]', mountPeriodPresets);
registerBehavior('[data-passage-finder]', mountPassageFinder);
registerBehavior('[data-passage-results]', mountPassageResults);
registerBehavior('[data-route-editor]', mountRouteEditor);
registerBehavior('[data-route-preview]', mountRoutePreview);
