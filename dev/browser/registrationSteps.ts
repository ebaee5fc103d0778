import {expect, type Page} from '@playwright/test';

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).last().click();
}

/** Presses the shutter of the open camera, and waits for the review. */
export async function takePhoto(page: Page): Promise<void> {
  await expect(
    page.getByText(/^\d{4}-\d\d-\d\dT.* · \d\d\.\d{5}/),
  ).toBeVisible();
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', {name: 'Retake'})).toBeVisible();
}

export async function selectCategory(
  page: Page,
  type: string,
  category: string,
): Promise<void> {
  await page.getByRole('radio', {name: type}).click();
  await page.getByRole('radio', {name: category, exact: true}).click();
}
