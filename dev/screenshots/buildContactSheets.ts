import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {PYTHON_PATH, SCREENSHOT_DIRECTORY} from '../stack/paths';

export default function buildContactSheets(): void {
  const scriptPath = path.join(__dirname, 'contact_sheets.py');
  execFileSync(PYTHON_PATH, [scriptPath, SCREENSHOT_DIRECTORY], {
    stdio: 'inherit',
  });
}
