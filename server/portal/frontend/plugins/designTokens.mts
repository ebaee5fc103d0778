import type {Plugin} from 'vite';
import tokens from '../../../../assets/designTokens.json' with {type: 'json'};

const MODULE_ID = 'virtual:design-tokens.css';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;

function declareProperties(
  prefix: string,
  values: Record<string, string | number>,
): string {
  return Object.entries(values)
    .map(([key, value]) => {
      const name = key.replace(/[A-Z]/g, '-$&').toLowerCase();
      const cssValue = typeof value === 'number' ? `${value / 16}rem` : value;
      return `--${prefix}-${name}: ${cssValue};`;
    })
    .join('');
}

function declareColors(scheme: 'light' | 'dark'): string {
  return (
    declareProperties('color', tokens.colors[scheme]) +
    declareProperties('map', tokens.mapColors[scheme])
  );
}

const STYLESHEET = `
  :root {
    ${declareColors('light')}
    ${declareProperties('marker', tokens.markerColors)}
    ${declareProperties('space', tokens.spacing)}
    ${declareProperties('radius', tokens.radius)}
    ${declareProperties('font', tokens.fontSize)}
  }
  @media screen and (prefers-color-scheme: dark) {
    :root { ${declareColors('dark')} }
  }`;

/** Provides the app's design tokens as CSS custom properties. */
export function createDesignTokensPlugin(): Plugin {
  return {
    name: 'design-tokens',
    resolveId: id => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load: id => (id === RESOLVED_MODULE_ID ? STYLESHEET : null),
  };
}
