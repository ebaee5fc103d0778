import './objects.css';
import {registerBehavior} from '../../shell/behaviors';
import {mountAttributeEditor} from './attributeEditor';

registerBehavior('[data-attribute-editor]', mountAttributeEditor);
