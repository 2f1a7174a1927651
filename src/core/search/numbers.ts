const forms = (list: string) => list.split(' ').map(pair => pair.split('/'));

const ONE_TO_NINETEEN = forms(
  'one/first two/second three/third four/fourth five/fifth six/sixth ' +
    'seven/seventh eight/eighth nine/ninth ten/tenth eleven/eleventh ' +
    'twelve/twelfth thirteen/thirteenth fourteen/fourteenth ' +
    'fifteen/fifteenth sixteen/sixteenth seventeen/seventeenth ' +
    'eighteen/eighteenth nineteen/nineteenth',
);
const TWENTY_TO_NINETY = forms(
  'twenty/twentieth thirty/thirtieth forty/fortieth fifty/fiftieth ' +
    'sixty/sixtieth seventy/seventieth eighty/eightieth ninety/ninetieth',
);

/** New York's streets count up to 271. */
export const HIGHEST_STREET = 271;

/** The ways to say a street's number, such as "one twenty fifth". */
export function spellingsOf(number: number): string[] {
  if (number < 20) {
    return ONE_TO_NINETEEN[number - 1];
  }
  if (number < 100) {
    const tens = TWENTY_TO_NINETY[Math.floor(number / 10) - 2];
    return number % 10
      ? spellingsOf(number % 10).map(unit => `${tens[0]} ${unit}`)
      : tens;
  }
  const [count] = spellingsOf(Math.floor(number / 100));
  return number % 100
    ? spellingsOf(number % 100).flatMap(rest => [
        `${count} hundred ${rest}`,
        `${count} hundred and ${rest}`,
        number % 100 < 10 ? `${count} oh ${rest}` : `${count} ${rest}`,
      ])
    : [`${count} hundred`, `${count} hundredth`];
}
