import type {ViewportSize} from '@playwright/test';
import {PORTAL_VIEWPORT} from '../browser/browserTest';
import {LARGE_PHONE, rotateSize, SMALL_PHONE} from '../preview/phoneSizes';

export interface Variant {
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  languageCode?: 'en' | 'nb';
  textScale?: number;
}

const TABLET = {width: 820, height: 1180};

function buildVariants(viewport: ViewportSize): Variant[] {
  return (['light', 'dark'] as const).flatMap(colorScheme =>
    (['en', 'nb'] as const).map(languageCode => ({
      viewport,
      colorScheme,
      languageCode,
    })),
  );
}

/** The first variant of each list is the one in which a scenario runs. */
export const PORTRAIT_VARIANTS: Variant[] = [
  ...buildVariants(LARGE_PHONE),
  ...buildVariants(SMALL_PHONE),
  {
    viewport: SMALL_PHONE,
    colorScheme: 'light',
    languageCode: 'nb',
    textScale: 1.3,
  },
];

export const LANDSCAPE_VARIANTS = buildVariants(rotateSize(LARGE_PHONE));

export const PORTAL_VARIANTS: Variant[] = [
  {viewport: PORTAL_VIEWPORT, colorScheme: 'light'},
  {viewport: PORTAL_VIEWPORT, colorScheme: 'dark'},
  {viewport: TABLET, colorScheme: 'light'},
];

export const PORTAL_PHONE_VARIANT: Variant = {
  viewport: SMALL_PHONE,
  colorScheme: 'light',
};

/** For example `360x640-dark-nb`. */
export function getVariantName(variant: Variant): string {
  const {viewport, colorScheme, languageCode, textScale} = variant;
  const size = `${viewport.width}x${viewport.height}`;
  return [size, colorScheme, languageCode, textScale && 'large-text']
    .filter(Boolean)
    .join('-');
}

/** The VARIANTS variable is a regular expression for the variants' names. */
export function isVariantSelected(variant: Variant): boolean {
  return new RegExp(process.env.VARIANTS ?? '').test(getVariantName(variant));
}
