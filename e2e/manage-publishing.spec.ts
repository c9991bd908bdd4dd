import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { queryDatabase } from './support/database';
import { fillField } from './support/locators';
import { pickFiles } from './support/stand-ins';
import { expect, test } from './support/test';
import { expectData } from './support/users';

const FILE_DIRECTORY = path.join(__dirname, '../server/dev/demo/files');

test('a reward is added with its picture and stock', async ({ createUser, openApp }) => {
  const name = randomUUID();
  const staff = await createUser({ role: 'staff' });
  const page = await openApp({ user: staff, path: '/manage/rewards/new' });

  await pickFiles(
    page.getByRole('button', { name: 'Files' }),
    path.join(FILE_DIRECTORY, 'thermostat.png'),
  );
  await fillField(page, 'Name in Polish', name);
  await fillField(page, 'Cost', '1');
  await fillField(page, 'In stock', '12');
  await page.getByRole('switch', { name: 'Shown in the store' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('status')).toContainText('Saved');
  const { items } = await expectData(staff.api.GET('/staff/rewards'));
  expect(items.find((reward) => reward.name.en === name)).toMatchObject({
    stock: 12,
    image_key: expect.any(String),
  });
});

for (const [kind, fileName] of [
  ['video', 'solar-day.en.mp4'],
  ['guide', 'winter-checklist.en.pdf'],
] as const) {
  test(`a ${kind} is saved with its file`, async ({ createUser, openApp }) => {
    const title = randomUUID();
    const page = await openApp({
      user: await createUser({ role: 'staff' }),
      path: '/manage/content',
    });
    await page.getByRole('button', { name: 'Add content' }).click();
    await page.getByRole('dialog').getByRole('button', { name: kind }).click();

    await fillField(page, 'Title', title);
    await pickFiles(
      page.getByRole('button', { name: 'Choose a file' }),
      path.join(FILE_DIRECTORY, fileName),
    );
    await page.getByRole('switch', { name: 'Published' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: title }).click();

    await expect(page.getByText(fileName)).toBeVisible();
  });
}

test('an edited article is deleted without a question about its changes', async ({
  createUser,
  openApp,
}) => {
  const title = randomUUID();
  const page = await openApp({
    user: await createUser({ role: 'staff' }),
    path: '/manage/content',
  });
  await page.getByRole('button', { name: 'Add content' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Article' }).click();
  await fillField(page, 'Title', title);
  await fillField(page, 'Text', 'A draft.');
  await page.getByRole('switch', { name: 'Published' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: title }).click();
  await fillField(page, 'Text', 'Another draft.');

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByRole('button', { name: title })).toBeHidden();
});

test('renaming a reward keeps a stock that changed while the form was open', async ({
  createUser,
  openApp,
}) => {
  const id = randomUUID();
  const staff = await createUser({ role: 'staff' });
  const text = { pl: id, en: id };
  const body = {
    id,
    name: text,
    description: text,
    image_key: null,
    points_cost: 1,
    active: false,
  };
  await expectData(staff.api.POST('/staff/rewards', { body: { ...body, stock: 5 } }));
  const page = await openApp({ user: staff, path: `/manage/rewards/${id}` });
  await fillField(page, 'Name in Polish', 'Kubek');
  await queryDatabase('UPDATE rewards SET stock = 4 WHERE id = $1', [id]);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('status')).toContainText('Saved');
  expect(await queryDatabase('SELECT stock FROM rewards WHERE id = $1', [id])).toEqual([
    { stock: 4 },
  ]);
});
