import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import type {Plugin} from 'vite';

const PATHS_BY_NAME: Record<string, string> = createRequire(import.meta.url)(
  '@mdi/js',
);
const ICON_NAME_PATTERN = /\bmdi[A-Z]\w*/g;

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(file => /\.(html|py)$/.test(file))
    .map(file => path.join(directory, file));
}

function buildSprite(names: string[]): string {
  const symbols = names.map(
    name =>
      `<symbol id="${name}" viewBox="0 0 24 24"><path d="${PATHS_BY_NAME[name]}"/></symbol>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg">${symbols.join('')}</svg>`;
}

/** Emits the logo, and a sprite of the icons that templates and views name. */
export function createIconsPlugin(
  sourceDirectory: string,
  logoPath: string,
): Plugin {
  return {
    name: 'icons',
    buildStart() {
      const names = new Set<string>();
      for (const file of listSourceFiles(sourceDirectory)) {
        this.addWatchFile(file);
        const source = readFileSync(file, 'utf8');
        for (const [name] of source.matchAll(ICON_NAME_PATTERN)) {
          if (!(name in PATHS_BY_NAME)) {
            this.error(`${file}: @mdi/js has no export ${name}.`);
          }
          names.add(name);
        }
      }
      const sprite = buildSprite([...names].sort());
      this.emitFile({type: 'asset', fileName: 'icons.svg', source: sprite});
      const logo = readFileSync(logoPath);
      this.emitFile({type: 'asset', fileName: 'logo.svg', source: logo});
    },
  };
}
