import { array, boolean, string, type StringSchema } from 'yup';
import { LIMITS } from '../limits';
import { INVITE_CODE_LENGTH } from '../members/inviteLinks';
import { LANGUAGES } from '../records';
import { normalizeEmail, normalizeText } from '../text/normalization';
import { isLocalDate } from '../time/localDates';

const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,63}$/;
const ISO_DATETIME_PATTERN = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const PHONE_PATTERN = /^\(?\+?[\d\s()./\u2010-\u2015-]{7,40}$/;
const MAX_EMAIL_LENGTH = 254;

/** Normalizes a string and turns a blank one into null. Other types stay uncast, and fail. */
function createTextField(normalizeValue: (text: string) => string): StringSchema {
  return string().transform((_castValue, originalValue: unknown) =>
    typeof originalValue === 'string' ? normalizeValue(originalValue) || null : originalValue,
  );
}

function isPhoneNumber(phone: string): boolean {
  const digitCount = phone.replace(/\D/g, '').length;
  return PHONE_PATTERN.test(phone) && digitCount >= 7 && digitCount <= 15;
}

function isIsoDatetime(text: string): boolean {
  return (
    ISO_DATETIME_PATTERN.test(text) &&
    isLocalDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text))
  );
}

const textField = createTextField(normalizeText);

export const exactStringField = string().strict().required('required');
export const booleanField = boolean().strict().required('required');
export const idField = exactStringField.matches(ID_PATTERN, 'id_invalid');
export const optionalIdField = string().strict().nullable().matches(ID_PATTERN, 'id_invalid');
export const siteIdsField = array(idField)
  .strict()
  .required('required')
  .max(LIMITS.sitesPerOrganization);
export const languageField = exactStringField.oneOf(LANGUAGES);
export const inviteCodeField = exactStringField.length(INVITE_CODE_LENGTH);

export const nameField = textField.required('required').max(LIMITS.nameLength, 'name_too_long');
export const addressField = textField.nullable().max(LIMITS.addressLength, 'address_too_long');
export const noteField = textField.max(LIMITS.noteLength, 'note_too_long');

export const optionalEmailField = createTextField(normalizeEmail)
  .nullable()
  .max(MAX_EMAIL_LENGTH, 'email_invalid')
  .email('email_invalid')
  .matches(/@.+\.[^.]{2,}$/, 'email_invalid');
export const emailField = optionalEmailField.required('required');

export const optionalPhoneField = textField
  .nullable()
  .test('phone', 'phone_invalid', (phone) => !phone || isPhoneNumber(phone));

export const newPasswordField = exactStringField.min(
  LIMITS.minPasswordLength,
  'password_too_short',
);

export const localDateField = exactStringField.test('date', 'date_invalid', isLocalDate);
export const localTimeField = exactStringField.matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_invalid');

export const optionalDatetimeField = string()
  .strict()
  .nullable()
  .test('datetime', 'datetime_invalid', (text) => typeof text !== 'string' || isIsoDatetime(text));
export const datetimeField = optionalDatetimeField.required('required');
