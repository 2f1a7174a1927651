const COMPASS = new Map(
  Object.entries({north: 'N', south: 'S', east: 'E', west: 'W'}),
);

const STREET_TYPES = new Map(
  Object.entries({
    avenue: 'Ave',
    boulevard: 'Blvd',
    court: 'Ct',
    drive: 'Dr',
    expressway: 'Expy',
    highway: 'Hwy',
    lane: 'Ln',
    parkway: 'Pkwy',
    place: 'Pl',
    road: 'Rd',
    square: 'Sq',
    street: 'St',
    terrace: 'Ter',
    turnpike: 'Tpke',
  }),
);

const PLACE_WORDS = /^(end|side|shore|street|avenue|drive)$/i;

/** A name as street signs write it: "West 21st Street" is "W 21st St". */
export function abbreviate(name: string): string {
  const words = name.split(' ');
  return words
    .map((word, i) => {
      const key = word.toLowerCase();
      // In "West Street" and "West End Avenue" the direction is the name.
      const isDirection =
        i === 0
          ? words.length > 2 && !PLACE_WORDS.test(words[1])
          : i === words.length - 1 &&
            STREET_TYPES.has(words[i - 1].toLowerCase());
      // So is the first word of "Court Street", though not of "Avenue C".
      const isType = i > 0 || (key === 'avenue' && words.length > 1);
      return (
        (isDirection && COMPASS.get(key)) ||
        (isType && STREET_TYPES.get(key)) ||
        word
      );
    })
    .join(' ');
}
