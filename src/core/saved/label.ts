export const MAX_LABEL_LENGTH = 40;

type LabelRefusal = 'empty' | 'tooLong';

// What a reader counts as one character: a flag, or a code point with its
// accents, skin tone and joined emoji. Hermes has no Intl.Segmenter.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u0300-\u036F]|\u20E3|\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D.){0,8}/gu;

const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

export function tidyLabel(typed: string): string {
  return typed.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function labelRefusal(label: string): LabelRefusal | null {
  if (/^[\s\u200B-\u200F\u2060]*$/.test(label)) {
    return 'empty';
  }
  return charactersOf(label).length > MAX_LABEL_LENGTH ? 'tooLong' : null;
}

export function labelFromName(stationName: string): string {
  const characters = charactersOf(tidyLabel(stationName));
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters
        .slice(0, MAX_LABEL_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : characters.join('');
}
