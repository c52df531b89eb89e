const RUT_SHAPE = /^0*([1-9]\d{5,7})-?([\dK])$/;

export function rutCheckDigit(body: number | string): string {
  const sum = [...String(body)].reverse().reduce((total, digit, index) => total + Number(digit) * (2 + (index % 6)), 0);
  return '0K987654321'.charAt(sum % 11);
}

/** The RUT as `76.123.456-0`, or null when it is malformed or fails the modulo-11 check. */
export function normalizeRut(input: string): string | null {
  const compact = input.replace(/[.\s]/g, '').replace(/[‐-―−]/g, '-');
  const [, body, digit] = RUT_SHAPE.exec(compact.toUpperCase()) ?? [];
  if (!body || rutCheckDigit(body) !== digit) return null;
  return `${body.replace(/\B(?=(\d{3})+$)/g, '.')}-${digit}`;
}
