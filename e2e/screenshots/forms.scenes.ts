// The edit and create forms that no feature's scene passes through.
import { getButton } from '../support/locators';
import { createQuote } from '../support/quotes';
import { createLead } from '../support/sales';
import { scene } from '../support/scene';
import { createInstallation } from '../support/tickets';

scene('forms of a salesperson', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser({ role: 'sales' });
  const lead = await createLead(user);
  const quote = await createQuote(user);
  const page = await openApp({ user, path: `/leads/${lead.id}/edit` });
  await getButton(page, t('common.save')).waitFor();
  await capture(page, 'form-lead-edit');

  await page.goto(`/quotes/${quote.id}/new-lead`);
  await getButton(page, t('sales.assign.saveAndAssign')).waitFor();
  await capture(page, 'form-quote-new-lead');

  await page.goto(`/quotes/${quote.id}/edit`);
  await getButton(page, t('common.next')).waitFor();
  await capture(page, 'form-quote-edit');

  await page.goto('/profile/password');
  await getButton(page, t('profile.password.save')).waitFor();
  await capture(page, 'form-password');
});

scene('forms of a coordinator', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser({ role: 'staff' });
  const installation = await createInstallation(user, await createUser());
  const page = await openApp({ user, path: `/staff/installations/${installation.id}/edit` });
  await getButton(page, t('staff.installation.save')).waitFor();
  await capture(page, 'form-installation-edit');

  for (const [name, path] of [
    ['program', '/manage/programs/new'],
    ['reward', '/manage/rewards/new'],
    ['video', '/manage/content/new/video'],
  ] as const) {
    await page.goto(path);
    await getButton(page, t('common.save')).waitFor();
    await capture(page, `form-new-${name}`);
  }
});
