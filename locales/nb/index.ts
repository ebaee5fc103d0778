import auth from './auth';
import common from './common';
import map from './map';
import navigator from './navigator';
import permissions from './permissions';
import roadData from './roadData';
import settings from './settings';
import sync from './sync';

export default {
  auth,
  common,
  map,
  navigator,
  permissions,
  roadData,
  settings,
  sync,
};
