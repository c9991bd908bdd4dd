import { deliveryAddressSchema, splitDeliveryAddress } from './delivery-address';

const FIELDS = { street: 'Lipowa 8/2', postalCode: '98-220', city: 'Zduńska Wola' };

test.each(['98-220', '98220', ' 98 220 ', '98 – 220'])('reads the postcode %p', (postalCode) => {
  expect(deliveryAddressSchema.parse({ ...FIELDS, postalCode })).toBe(
    'Lipowa 8/2\n98-220 Zduńska Wola',
  );
});

test.each(['9822', '982-20', 'ab-cde'])('refuses the postcode %p', (postalCode) => {
  const { error } = deliveryAddressSchema.safeParse({ ...FIELDS, postalCode });

  expect(error?.issues[0]?.message).toBe('invalidPostalCode');
});

test('splits a stored address into its fields', () => {
  expect(splitDeliveryAddress('Lipowa 8/2\n98-220 Zduńska Wola')).toEqual(FIELDS);
});

test('keeps an address of another form as the street', () => {
  expect(splitDeliveryAddress('Lipowa 8, Zgierz')).toEqual({
    street: 'Lipowa 8, Zgierz',
    postalCode: '',
    city: '',
  });
});
