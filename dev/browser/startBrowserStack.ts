import {setUpTestStack} from '../stack/testStack';

export default function startBrowserStack(): Promise<() => Promise<void>> {
  return setUpTestStack({hasFrontend: true, hasDemoData: true});
}
