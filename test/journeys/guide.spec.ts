import { BEDSIDE, expect, test } from '../support/journey';

test('search finds an article whatever the case, and it opens without a connection', async ({
  openHome,
}) => {
  const phone = await openHome([BEDSIDE]);
  await phone.page.context().setOffline(true);
  await phone.openTab('Guide');
  await phone.fillField('Search the Guide', '  FREEZER ');
  await expect(phone.getByRole('heading', 'Lighting')).toHaveCount(0);
  await phone.tapButton('Keep a socket on');
  await expect(phone.getByText(/Groups and routines leave the socket on/)).toBeVisible();
});

test('an offline device links to the article that helps', async ({ openHome, fleet }) => {
  const phone = await openHome([BEDSIDE]);
  await phone.openDevice('P1');
  await fleet.getOutlet('P1').setConditions({ power: 'unplugged' });
  await phone.tapButton('Get help');
  await expect(phone.getByRole('heading', 'A device is offline')).toBeVisible();
});
