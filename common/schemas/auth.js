import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { refuse, text } from './fields.js';

export const CODE_DIGITS = 6;

const EMAIL_HINT = 'Enter an email address, such as sam@example.com';
const CODE_HINT = `Enter the ${CODE_DIGITS}-digit code`;

const contactFields = {
  email: text(254, EMAIL_HINT).toLowerCase().pipe(z.email(EMAIL_HINT)).optional(),
  phone: text(40, 'Enter your phone number').optional(),
  country: text(3).toUpperCase().optional(),
};

/** Leaves one spelling of one contact: a lower-case `email`, or a `phone` in E.164. */
function settleContact({ email, phone, country, ...rest }, check) {
  if (email && phone) return refuse(check, 'Give an email address or a phone number, not both', 'phone');
  if (email) return { email, ...rest };
  if (!phone) return refuse(check, EMAIL_HINT, 'email');
  const number = parsePhoneNumberFromString(phone, isSupportedCountry(country) ? country : undefined);
  if (number?.isValid()) return { phone: number.number, ...rest };
  return refuse(check, 'Enter a phone number with its country code, such as +44 20 7946 0018', 'phone');
}

export const contactSchema = z.object(contactFields).transform(settleContact);

export const codeSchema = z.object({
  code: z
    .string(CODE_HINT)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_HINT),
});

export const verifySchema = codeSchema.extend(contactFields).transform(settleContact);

export const refreshSchema = z.object({ refreshToken: text(200, 'Send the refresh token') });
