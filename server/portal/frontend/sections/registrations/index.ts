import './photos.css';
import './registrations.css';
import {registerBehavior} from '../../shell/behaviors';
import {mountPhotoGallery} from './photoGallery';

registerBehavior('[data-photo-gallery]', mountPhotoGallery);
