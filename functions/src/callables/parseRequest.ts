import {
  isValidationCode,
  requestSchemas,
  VALIDATION_DESCRIPTIONS,
  type CallableName,
  type CallableRequest,
} from '@tidystamp/domain';
import { ValidationError } from 'yup';
import { createCallableError } from './callableError';

const MAX_VALUE_LENGTH = 40;
const REDACTED_PARAMETER_PATTERN = /\b(inviteCode|tokenScanned|pushToken|photos|request)/;

function describeValue(parameterName: string, value: unknown): string {
  if (Array.isArray(value)) return `an array of length ${value.length}`;
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value !== 'string') return String(value);
  if (REDACTED_PARAMETER_PATTERN.test(parameterName)) return `a string of length ${value.length}`;
  return JSON.stringify(
    value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value,
  );
}

function describeConstraint({ message, type, path, params }: ValidationError): string {
  if (isValidationCode(message)) return VALIDATION_DESCRIPTIONS[message];
  // yup's own type error message prints the whole value.
  if (type === 'typeError') return `must be of type ${String(params?.type)}`;
  return message.replace(`${path || 'this'} `, '');
}

export function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequest<Name> {
  try {
    return requestSchemas[name].validateSync(data ?? {}, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      // yup throws a TypeError while casting a key of Object.prototype, such as "constructor".
      throw createCallableError('invalid_request', `request does not match the ${name} schema`);
    }
    const parameterName = error.path || 'request';
    const value = describeValue(parameterName, error.params?.originalValue);
    throw createCallableError(
      'invalid_request',
      `${parameterName} ${describeConstraint(error)}, got ${value}`,
    );
  }
}
