// Base64 VLQ, as in source maps: five bits a digit, a sixth for "more", and
// the sign lowest. Unlike base64 of raw bytes, it leaves gzip whole symbols.
const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const DIGIT_VALUES = Int8Array.from({length: 128}, (_, code) =>
  DIGITS.indexOf(String.fromCharCode(code)),
);

export function packIntegers(values: readonly number[]): string {
  const digits: string[] = [];
  for (const value of values) {
    let rest = value < 0 ? (-value << 1) | 1 : value << 1;
    for (; rest > 31; rest >>= 5) {
      digits.push(DIGITS[(rest & 31) | 32]);
    }
    digits.push(DIGITS[rest]);
  }
  return digits.join('');
}

export function unpackIntegers(text: string): Int32Array {
  const {length} = text;
  const digitValues = DIGIT_VALUES;
  const values = new Int32Array(length);
  let count = 0;
  for (let i = 0; i < length; count++) {
    let bits = digitValues[text.charCodeAt(i++)];
    for (let shift = 5; bits >> shift && i < length; shift += 5) {
      // The 1 takes away the last digit's "more" bit.
      bits += (digitValues[text.charCodeAt(i++)] - 1) << shift;
    }
    values[count] = bits & 1 ? -(bits >> 1) : bits >> 1;
  }
  return values.slice(0, count);
}
