import './tracks.css';
import {registerBehavior} from '../../shell/behaviors';
import {mountTrackExplorer} from './trackExplorer';

registerBehavior('[data-track-explorer]', mountTrackExplorer);
