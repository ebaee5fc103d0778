import {useEffect} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeDependencies} from './device/native/createNativeDependencies';
import {createStore} from './redux/createStore';
import {createServices} from './services/createServices';
import {runBackgroundTask} from './services/runBackgroundTask';

// The UI and the headless task share one runtime, and so one set of services.
const dependencies = createNativeDependencies();
const services = createServices(dependencies.device);
const store = createStore(services);
const {backgroundLocation} = dependencies.device;

const Root = () => {
  useEffect(() => {
    backgroundLocation.initialize();
  }, []);

  return <App dependencies={dependencies} services={services} store={store} />;
};

AppRegistry.registerComponent(appName, () => Root);
backgroundLocation.registerHeadlessTask(() => runBackgroundTask(services));
