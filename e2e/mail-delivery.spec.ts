import { waitForMail } from './support/stand-ins';
import { expect, test } from './support/test';

test('the worker mails a sign-in link after registration', async ({ createUser }) => {
  const user = await createUser({ isVerified: false });

  const mail = await waitForMail(user.email, /./);

  expect(mail.links).toEqual([expect.stringContaining('/auth/link?')]);
});
