import {expect, type Page} from '@playwright/test';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name}).click();
}

export async function waitForText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
}
