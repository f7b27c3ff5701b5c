const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const ISBN_10_PATTERN = /^\d{9}[\dX]$/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;
const SHOP_INTERNAL_PATTERN = /^(02|04|2)/;
const DUPLICATE_SCAN_WINDOW_MS = 3000;

export interface BarcodeRead {
  barcode: string;
  readAt: number;
}

export function computeCheckDigit(payload: string): number {
  const sum = [...payload]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (sum % 10)) % 10;
}

/**
 * Returns the shortest of the GTIN's 8-, 13- and 14-digit forms, which is the form that the
 * API uses, or null for a wrong length, a wrong check digit or all zeros.
 */
export function parseGtin(digits: string): string | null {
  if (!GTIN_PATTERN.test(digits) || Number(digits) === 0) return null;
  if (computeCheckDigit(digits.slice(0, -1)) !== Number(digits.slice(-1))) return null;

  const padded = digits.padStart(14, '0');
  if (padded.startsWith('000000')) return padded.slice(6);
  return padded.startsWith('0') ? padded.slice(1) : padded;
}

/** Like `parseGtin`, but ignores spaces and dashes and also accepts an ISBN-10. */
export function parseTypedBarcode(text: string): string | null {
  const characters = text.replace(SEPARATOR_PATTERN, '').toUpperCase();
  return ISBN_10_PATTERN.test(characters) ? convertIsbn10(characters) : parseGtin(characters);
}

function convertIsbn10(isbn: string): string | null {
  const sum = [...isbn].reduce(
    (total, character, index) =>
      total + (character === 'X' ? 10 : Number(character)) * (10 - index),
    0,
  );
  if (sum % 11 !== 0) return null;

  const payload = `978${isbn.slice(0, 9)}`;
  return `${payload}${computeCheckDigit(payload)}`;
}

export function isShopInternalBarcode(barcode: string): boolean {
  return barcode.length === 13 && SHOP_INTERNAL_PATTERN.test(barcode);
}

export function isDuplicateRead(read: BarcodeRead, previous: BarcodeRead | null): boolean {
  return (
    previous?.barcode === read.barcode && read.readAt - previous.readAt < DUPLICATE_SCAN_WINDOW_MS
  );
}
