interface DemoArtist {
  name: string;
  /** Keeps invented concerts from predating the artist. */
  firstYear: number;
  /** Oldest first. */
  tours?: {name: string; firstYear: number}[];
  songs?: string[];
}

/** In descending order of how often the demo user sees them. */
export const DEMO_HEADLINERS: DemoArtist[] = [
  {
    name: 'Fontaines D.C.',
    firstYear: 2019,
    tours: [
      {name: 'Dogrel Tour', firstYear: 2019},
      {name: 'Skinty Fia Tour', firstYear: 2022},
      {name: 'Romance Tour', firstYear: 2024},
    ],
    songs: [
      'Hurricane Laughter',
      'Chequeless Reckless',
      'Sha Sha Sha',
      'Television Screens',
      'Too Real',
      'Liberty Belle',
      'Big',
      'Boys in the Better Land',
    ],
  },
  {
    name: 'Wolf Alice',
    firstYear: 2015,
    tours: [
      {name: 'Visions of a Life Tour', firstYear: 2018},
      {name: 'Blue Weekend Tour', firstYear: 2021},
      {name: 'The Clearing Tour', firstYear: 2025},
    ],
    songs: [
      'Your Loves Whore',
      'Freazy',
      'Bros',
      'Lisbon',
      'Silk',
      'Fluffy',
      'Blush',
      'Giant Peach',
    ],
  },
  {
    name: 'Big Thief',
    firstYear: 2017,
    songs: [
      'Masterpiece',
      'Real Love',
      'Shark Smile',
      'Paul',
      'Mythological Beauty',
      'Mary',
    ],
  },
  {
    name: 'IDLES',
    firstYear: 2018,
    tours: [
      {name: 'Crawler Tour', firstYear: 2022},
      {name: 'Love Is the Fing Tour', firstYear: 2024},
    ],
    songs: [
      'Colossus',
      'Mother',
      "I'm Scum",
      'Samaritans',
      'Danny Nedelko',
      'Rottweiler',
    ],
  },
  {
    name: 'The National',
    firstYear: 2011,
    songs: [
      'Bloodbuzz Ohio',
      'Slow Show',
      'Apartment Story',
      'England',
      'Fake Empire',
      'Mr. November',
      'Terrible Love',
    ],
  },
  {name: 'Little Simz', firstYear: 2016},
  {
    name: 'Mogwai',
    firstYear: 2011,
    songs: [
      'White Noise',
      'Rano Pano',
      'Hunted by a Freak',
      'Auto Rock',
      'Mogwai Fear Satan',
    ],
  },
  {name: 'Young Fathers', firstYear: 2014},
  {name: 'Bicep', firstYear: 2017},
  {name: 'Yard Act', firstYear: 2021},
  {name: 'English Teacher', firstYear: 2022},
  {name: 'Wet Leg', firstYear: 2022},
  {name: 'Self Esteem', firstYear: 2019},
  {name: 'Ezra Collective', firstYear: 2018},
  ...[
    'Caribou',
    'Sharon Van Etten',
    'Hot Chip',
    'Foals',
    'Beach House',
    'St. Vincent',
    'Sigur Rós',
    'The Cribs',
    'Four Tet',
    'Laura Marling',
    'Metronomy',
    'The War on Drugs',
  ].map(name => ({name, firstYear: 2011})),
];

export const DEMO_SUPPORT_ARTISTS: DemoArtist[] = [
  {name: 'Wunderhorse', firstYear: 2022},
  {name: 'Just Mustard', firstYear: 2019},
  {name: 'Sprints', firstYear: 2021},
  {name: 'The Big Moon', firstYear: 2016},
  {name: 'Nilüfer Yanya', firstYear: 2017},
  {name: 'Goat Girl', firstYear: 2017},
  {name: 'Kelly Lee Owens', firstYear: 2017},
  ...[
    'This Is the Kit',
    'The Twilight Sad',
    'Cate Le Bon',
    'Wye Oak',
    'Gold Panda',
    'Sky Larkin',
    'Field Music',
    'Errors',
    'Slow Club',
    'Dutch Uncles',
    'Julia Holter',
    'Rozi Plain',
    'Stealing Sheep',
    'Lanterns on the Lake',
  ].map(name => ({name, firstYear: 2011})),
];
