import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DependenciesContext} from './components/common/DependenciesContext';
import type {Dependencies} from './device/Dependencies';
import AppShell from './navigation/AppShell';
import type {AppStore} from './redux/createStore';
import {ServicesContext} from './screens/common/ServicesContext';
import type {Services} from './services/createServices';

/** An entry point creates each of these once per process. */
interface AppProps {
  dependencies: Dependencies;
  services: Services;
  store: AppStore;
}

const App = ({dependencies, services, store}: AppProps) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <DependenciesContext value={dependencies}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <I18nextProvider i18n={services.translator}>
              <AppShell />
            </I18nextProvider>
          </Provider>
        </ServicesContext>
      </DependenciesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
