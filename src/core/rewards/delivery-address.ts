import { z } from 'zod';

import { encodeFieldError } from '@/core/input/field-error';
import { createRequiredTextField } from '@/core/input/fields';

const POSTAL_CODE = /^(\d{2})[\s\p{Pd}]*(\d{3})$/u;
const STORED_ADDRESS = /^(.+)\n(\d{2}-\d{3}) (.+)$/;

/** Turns the three fields of the form into the two-line text that the server stores. */
export const deliveryAddressSchema = z
  .object({
    street: createRequiredTextField({ min: 3, max: 150 }),
    postalCode: createRequiredTextField({ max: 20 })
      .refine((text) => POSTAL_CODE.test(text), encodeFieldError('invalidPostalCode'))
      .transform((text) => text.replace(POSTAL_CODE, '$1-$2')),
    city: createRequiredTextField({ min: 2, max: 100 }),
  })
  .transform(({ street, postalCode, city }) => `${street}\n${postalCode} ${city}`);

export type DeliveryAddressFields = z.input<typeof deliveryAddressSchema>;

/** Reverses `deliveryAddressSchema`. Text in any other form goes into `street`. */
export function splitDeliveryAddress(address: string): DeliveryAddressFields {
  const [, street = address, postalCode = '', city = ''] = STORED_ADDRESS.exec(address) ?? [];

  return { street, postalCode, city };
}
