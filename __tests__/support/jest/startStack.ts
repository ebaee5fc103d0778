import {setUpTestStack} from '../../../dev/stack/testStack';

declare global {
  var stopTestStack: () => Promise<void>;
}

export default async function startStack(): Promise<void> {
  globalThis.stopTestStack = await setUpTestStack();
}
