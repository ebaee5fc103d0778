import type {ViewportSize} from '@playwright/test';
import {PORTAL_VIEWPORT} from '../browser/browserTest';
import {LARGE_PHONE, rotateSize, SMALL_PHONE} from '../preview/phoneSizes';

export interface Variant {
  viewport: ViewportSize;
  colorScheme: 'light' | 'dark';
  languageCode?: 'en' | 'nb';
  textScale?: number;
}

const TABLET = {width: 768, height: 1024};

/** The variant in which a scenario of the app runs. */
export const DEFAULT_APP_VARIANT: Variant = {
  viewport: LARGE_PHONE,
  colorScheme: 'light',
  languageCode: 'en',
};

/** The order keeps the changes between variants few, above all of the theme. */
export function listAppVariants(hasLandscape = false): Variant[] {
  const layouts: Omit<Variant, 'colorScheme'>[] = [
    {viewport: LARGE_PHONE, languageCode: 'en'},
    {viewport: LARGE_PHONE, languageCode: 'nb'},
    {viewport: SMALL_PHONE, languageCode: 'nb'},
    {viewport: SMALL_PHONE, languageCode: 'nb', textScale: 1.3},
    {viewport: SMALL_PHONE, languageCode: 'en'},
  ];
  if (hasLandscape) {
    const viewport = rotateSize(LARGE_PHONE);
    layouts.push(
      {viewport, languageCode: 'en'},
      {viewport, languageCode: 'nb'},
    );
  }
  return [
    ...layouts.map(layout => ({...layout, colorScheme: 'light' as const})),
    ...layouts
      .filter(layout => !layout.textScale)
      .reverse()
      .map(layout => ({...layout, colorScheme: 'dark' as const})),
  ];
}

/** A scenario of the portal runs in the first variant. */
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
