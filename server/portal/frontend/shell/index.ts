import {registerBehavior} from './behaviors';
import {configureHtmx} from './configureHtmx';
import {mountDialogCloser, mountDialogOpener} from './dialogs';
import {mountCurrentUrlInput, mountEditForm, mountPostForm} from './forms';
import {mountMenu} from './menus';
import {mountSelection} from './selection';
import {mountToast} from './toasts';

configureHtmx();
registerBehavior('[data-open-dialog]', mountDialogOpener);
registerBehavior('[data-close-dialog]', mountDialogCloser);
registerBehavior('[data-current-url]', mountCurrentUrlInput);
registerBehavior('[data-selection]', mountSelection);
registerBehavior('form[method=post]', mountPostForm);
registerBehavior('form.form[method=post]', mountEditForm);
registerBehavior('details.menu', mountMenu);
registerBehavior('.toast', mountToast);
