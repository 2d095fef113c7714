/** The server enforces the same limits. */
export const INPUT_LIMITS = {
  nameLength: 100,
  addressLength: 300,
  noteLength: 2000,
  odometerKm: 9_999_999,
  fuelLitres: 2000,
  weightKg: 200_000,
} as const;

const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

export function normalizeInput(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Parses a non-negative number: `０．１０`, `0,10` and `.1` are equal, and `128,400` has a thousands separator. */
export function parseDecimal(text: string): number | null {
  // A Japanese keyboard in kana mode types 。 and 、 for the period and the comma.
  const input = normalizeInput(text).replaceAll('。', '.').replaceAll('、', ',');
  const digits = GROUPED_NUMBER_PATTERN.test(input) ? input.replace(/[, ]/g, '') : input.replace(',', '.');
  return DECIMAL_PATTERN.test(digits) ? Number(digits) : null;
}
