import auth from './auth';
import common from './common';
import maintenanceRoutes from './maintenanceRoutes';
import map from './map';
import navigator from './navigator';
import permissions from './permissions';
import photos from './photos';
import projects from './projects';
import registrations from './registrations';
import registry from './registry';
import roadData from './roadData';
import settings from './settings';
import sync from './sync';
import tracking from './tracking';
import workOrders from './workOrders';

export default {
  auth,
  common,
  maintenanceRoutes,
  map,
  navigator,
  permissions,
  photos,
  projects,
  registrations,
  registry,
  roadData,
  settings,
  sync,
  tracking,
  workOrders,
};
