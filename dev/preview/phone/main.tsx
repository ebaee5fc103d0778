/** The preview's entry point: the counterpart of index.js, with stand-ins. */
import axios from 'axios';
import {createRoot} from 'react-dom/client';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import App from '../../../App';
import type {Device, DeviceComponents} from '../../../device/Dependencies';
import {openNativeSocket} from '../../../device/native/openNativeSocket';
import {createStore} from '../../../redux/createStore';
import {createServices} from '../../../services/createServices';
import {FakePhone} from '../../standIns/FakePhone';
import {OffsetClock} from '../../standIns/OffsetClock';
import {SqlJsStorage} from '../../standIns/SqlJsStorage';
import SvgGradient from '../../standIns/SvgGradient';
import SvgLineChart from '../../standIns/SvgLineChart';
import {browserGraphics} from '../camera/browserGraphics';
import {createPreviewCameraView} from '../camera/PreviewCameraView';
import {createLeafletMapView} from '../map/LeafletMapView';
import {BlobFileSystem} from './BlobFileSystem';
import BrowserDatePicker from './BrowserDatePicker';
import {IndexedDbDisk} from './IndexedDbDisk';
import './phone.css';
import {PreviewControls} from './PreviewControls';
import {selectImageFiles} from './selectImageFiles';
import SystemBars from './SystemBars';

const FLUSH_DELAY_MS = 300;

const clock = new OffsetClock();
const disk = await IndexedDbDisk.load();
const fileSystem = new BlobFileSystem(disk, clock);
const databases = new SqlJsStorage(disk, {locateFile: () => sqlJsWasmUrl});

let flushTimer: number | undefined;
databases.commits.subscribe(() => {
  clearTimeout(flushTimer);
  flushTimer = window.setTimeout(() => databases.flushToDisk(), FLUSH_DELAY_MS);
});

const phone = new FakePhone({
  clock,
  disk,
  fileSystem,
  databases,
  graphics: browserGraphics,
  connection: {
    apiBaseUrl: `${window.location.origin}/api`,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openNativeSocket,
  },
});

const device: Device = {
  ...phone.launchApp(),
  async pickImages(maxCount) {
    phone.imagePicker.selectImages(await selectImageFiles());
    return phone.imagePicker.pickImages(maxCount);
  },
};

const components: DeviceComponents = {
  CameraView: createPreviewCameraView(fileSystem),
  DatePicker: BrowserDatePicker,
  Gradient: SvgGradient,
  LineChart: SvgLineChart,
  MapView: createLeafletMapView(fileSystem),
};

const services = createServices(device);
const controls = new PreviewControls(phone, services, clock);

createRoot(document.getElementById('root')!).render(
  <App
    dependencies={{device, components}}
    services={services}
    store={createStore(services)}
  />,
);
createRoot(document.getElementById('system-bars')!).render(
  <SystemBars controls={controls} />,
);

await controls.startGps();
window.preview = controls;
window.parent.dispatchEvent(
  new CustomEvent('previewready', {detail: controls}),
);
