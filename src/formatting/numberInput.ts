import { type StringSchema, string } from 'yup';

import { i18n } from '@/i18n';

import { type Numeric, getDecimalSeparator, toNumber } from './numbers';

export type NumberInputError = 'empty' | 'invalid' | 'ambiguous';
export type NumberInputResult = { value: string; error?: undefined } | { value?: undefined; error: NumberInputError };

const MAX_INPUT_DIGITS = 8;
const SPACING_PATTERN = /[\s'’]/g;
const NUMBER_PATTERN = /^([+−-]?)[$€£¥₹₩₪₺%]?([\d.,]*\d[\d.,]*)[$€£¥₹₩₪₺%]?$/;
// Thousands groups, including the Indian style 1,25,000.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

/** Returns the index of the decimal separator, the text's length if it has none, or null if it is ambiguous. */
function findDecimalIndex(digits: string, decimalSeparator: string): number | null {
  const separators = digits.replace(/\d/g, '');
  const lastSeparator = separators.slice(-1);
  const lastIndex = digits.lastIndexOf(lastSeparator);
  if (separators === '') return digits.length;
  if (separators.length > 1) return separators.startsWith(lastSeparator) ? digits.length : lastIndex;
  if (lastSeparator === decimalSeparator) return lastIndex;

  const isThousandsGroup = GROUPED_INTEGER_PATTERN.test(digits);
  // "1,250" is a thousands group where the decimal separator is a point, but "1,25" may be a typing error.
  if (lastSeparator === ',') return isThousandsGroup ? digits.length : null;
  // "12.5" has one reading where the decimal separator is a comma, but "1.250" has two.
  return isThousandsGroup ? null : lastIndex;
}

/** Parses a number as people type it ("$1,250.50", "25 %") into the decimal string that the API takes. */
export function parseNumberInput(text: string, decimalSeparator = getDecimalSeparator()): NumberInputResult {
  const compactText = text.replace(SPACING_PATTERN, '');
  if (compactText === '') return { error: 'empty' };
  const [, sign, digits] = NUMBER_PATTERN.exec(compactText) ?? [];
  if (digits === undefined) return { error: 'invalid' };

  const decimalIndex = findDecimalIndex(digits, decimalSeparator);
  if (decimalIndex === null) return { error: 'ambiguous' };
  const integerText = digits.slice(0, decimalIndex);
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER_PATTERN.test(integerText)) return { error: 'invalid' };

  const integer = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = digits.slice(decimalIndex + 1).replace(/0+$/, '');
  const magnitude = fraction === '' ? integer : `${integer}.${fraction}`;
  return { value: sign && sign !== '+' ? `-${magnitude}` : magnitude };
}

/** Returns the decimal string of text that has already passed `createNumberSchema`. */
export function requireNumberInput(text: string): string {
  const { value, error } = parseNumberInput(text);
  if (value === undefined) throw new Error(`text must be validated before conversion, got parse error "${error}"`);
  return value;
}

/** Formats a stored value as editable text that `parseNumberInput` reads back unchanged. */
export function formatNumberInput(value: Numeric): string {
  const number = toNumber(value);
  if (number === null) return '';
  return number
    .toFixed(MAX_INPUT_DIGITS)
    .replace(/\.?0+$/, '')
    .replace('.', getDecimalSeparator());
}

export function fitsDecimalPlaces(value: number, decimalPlaces: number): boolean {
  return Number(value.toFixed(decimalPlaces)) === value;
}

/** Creates a schema for a numeric text field. `checkValue` returns the message for a value that it refuses. */
export function createNumberSchema(checkValue?: (value: number) => string | undefined): StringSchema<string> {
  return string()
    .ensure()
    .defined()
    .test('number', (text, context) => {
      const { value, error } = parseNumberInput(text);
      const message = error
        ? i18n.t(`numberInput.${error}`, { example: formatNumberInput(1250.5) })
        : checkValue?.(Number(value));
      return message === undefined || context.createError({ message });
    });
}
