import {findFreePort, getLoopbackUrl} from '../../../dev/stack/ports';
import {ProcessGroup} from '../../../dev/stack/ProcessGroup';

function buildCommand(script: string) {
  return {name: 'script', args: [process.execPath, '--eval', script]};
}

test("a command's error contains its exit code and output", async () => {
  const command = buildCommand('console.error("No space"); process.exit(3)');

  const result = new ProcessGroup(() => {}).runCommand(command);

  await expect(result).rejects.toThrow('script exited with 3\nNo space');
});

test('a service that exits before it is ready fails to start', async () => {
  const url = getLoopbackUrl(await findFreePort());

  const start = new ProcessGroup(() => {}).startService(buildCommand('0'), url);

  await expect(start).rejects.toThrow('script exited with 0');
});

test("stop frees a service's port", async () => {
  const processes = new ProcessGroup(() => {});
  const port = await findFreePort();
  const script = `http.createServer((_, response) => response.end()).listen(${port}, '127.0.0.1')`;
  await processes.startService(buildCommand(script), getLoopbackUrl(port));

  await processes.stop();

  expect(await findFreePort(port)).toBe(port);
});
