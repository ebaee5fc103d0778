import type {Page} from '@playwright/test';

/** Three valid rows, and three that are rejected for two causes. */
const OBJECT_FILE_CONTENT = [
  'Id;Objekttype;Navn;Breddegrad;Lengdegrad;Vegreferanse;Materiale',
  '1;Stikkrenne;Sjøgata inlet;67,2501;15,4010;;Betong',
  '2;Kum;Storgata drain;67,2512;15,4032;;Betong',
  '3;Rekkverk;Solvik bridge;;;EV6 S12D1 m200;Stål',
  '4;Kum;Torggata drain;15,4044;67,2520;;Betong',
  '5;Kum;Harbour drain;15,3990;67,2493;;Betong',
  '6;Skiltplate;Ferry sign;;;ved kaia;Aluminium',
].join('\n');

export async function followLink(
  portal: Page,
  name: string | RegExp,
): Promise<void> {
  await portal.getByRole('link', {name, exact: true}).first().click();
  await portal.waitForLoadState();
}

export async function uploadObjectFile(
  portal: Page,
  content = OBJECT_FILE_CONTENT,
): Promise<void> {
  await portal.goto('/portal/objects/imports/file');
  await portal.locator('[type=file]').setInputFiles({
    name: 'objects.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
  await portal.locator('main form .button-primary').click();
}
