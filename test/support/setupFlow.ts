/** Opens an empty home and walks through setup as far as discovery. */
export async function openDiscovery(openPhone, phoneOptions) {
  const phone = await openInstallStep(openPhone, phoneOptions);
  await phone.tapButton('Already installed');
  await phone.tapButton('Find my outlet');
  return phone;
}

export async function openInstallStep(openPhone, { model = 'P', ...phoneOptions } = {}) {
  const phone = await openPhone({
    layout: { name: 'Flat', rooms: [{ name: 'Bedroom', devices: [] }] },
    ...phoneOptions,
  });
  await phone.tapButton('Add device');
  await phone.tapButton(new RegExp(`^Model ${model}`));
  return phone;
}

export async function nameOutlet(phone, name) {
  await phone.fillField('Device name', name);
  await phone.tapButton('Add outlet');
}
