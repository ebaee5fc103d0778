import './map.css';
import './panel.css';
import {registerBehavior} from '../../shell/behaviors';
import {MapPage} from './MapPage';

registerBehavior('[data-map-page]', element =>
  new MapPage(element).mountPage(),
);
