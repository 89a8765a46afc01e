const DONINGTON_PARK = {name: 'Donington Park', city: 'Derby'};

/** `buildConcertInput` overrides for a duplicate, two merges, a split and a festival. Only the duplicate and the typo are not confident. */
export const UNTIDY_CONCERTS = [
  {notes: 'Front row, and they closed with Silk'},
  {rating: 5},
  {artists: ['Big Thief'], date: '2019-05-20'},
  {artists: ['Big Thief'], date: '2022-02-27'},
  {artists: ['Big Theif'], date: '2023-04-06'},
  {artists: ['Amyl and the Sniffers'], date: '2022-06-02'},
  {artists: ['Amyl & Sniffers'], date: '2024-11-09'},
  {artists: ['Goat Girl'], date: '2018-04-10'},
  {artists: ['Big Thief / Goat Girl'], date: '2020-02-29'},
  ...['Metallica', 'Architects', 'Ghost', 'Slipknot'].map((name, index) => ({
    artists: ['Download Festival', name],
    date: `2023-06-${String(8 + index).padStart(2, '0')}`,
    venue: DONINGTON_PARK,
  })),
];

/** The server suggests a place for it, and applies none. */
export const AMBIGUOUS_VENUE = {name: 'The Shed', city: 'Perth'};
