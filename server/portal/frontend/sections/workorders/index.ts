import './workorders.css';
import {registerBehavior} from '../../shell/behaviors';
import {ObjectPicker} from './ObjectPicker';

registerBehavior('[data-object-picker]', element =>
  new ObjectPicker(element).addListeners(),
);
