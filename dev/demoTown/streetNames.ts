const PLANTS = `Acorn Alder Apricot Aspen Barley Basil Birch Bramble Cedar Cherry
  Chestnut Clover Cypress Dahlia Damson Elder Fennel Fern Fig Foxglove Ginger
  Hawthorn Hazel Heather Holly Iris Ivy Jasmine Juniper Larch Laurel Lilac
  Linden Magnolia Maple Mulberry Myrtle Nettle Nutmeg Olive Orchid Pepper Poplar
  Poppy Quince Rowan Saffron Sage Sorrel Tansy Thistle Tulip Violet Walnut Willow
  Yarrow`;
const BIRDS = `Albatross Avocet Bittern Bunting Condor Crane Curlew Dove Dunlin Egret
  Eider Falcon Finch Gannet Grebe Heron Ibis Kestrel Kite Lapwing Lark Linnet
  Magpie Merlin Oriole Osprey Pelican Petrel Pipit Plover Puffin Quail Raven Robin
  Sparrow Starling Swift Tanager Teal Tern Warbler Wren`;

function namer(wordList: string, kinds: string[]): () => string {
  const words = wordList.split(/\s+/);
  const names = kinds.flatMap(kind => words.map(word => `${word} ${kind}`));
  let used = 0;
  return () => names[used++];
}

/** Each call gives a name that has not been given before. */
export function createStreetNames() {
  return {
    street: namer(PLANTS, ['Street', 'Place', 'Lane', 'Row', 'Terrace']),
    avenue: namer(BIRDS, ['Avenue', 'Road', 'Way']),
  };
}

export type StreetNames = ReturnType<typeof createStreetNames>;

const SHORT_FORMS: Record<string, string> = {
  Street: 'St',
  Place: 'Pl',
  Lane: 'Ln',
  Avenue: 'Ave',
  Road: 'Rd',
  Boulevard: 'Blvd',
  Drive: 'Dr',
};

export function shorten(streetName: string): string {
  return streetName.replace(/\w+$/, kind => SHORT_FORMS[kind] ?? kind);
}
