import {mapValues} from 'es-toolkit';

function splitNames(text: string): string[] {
  return text.split(';').map(name => name.trim());
}

/** The artists of a genre are similar to each other. Two artists are named Nirvana. */
export const ARTIST_NAMES_BY_GENRE = mapValues(
  {
    'Post-Punk': `Fontaines D.C.; The Murder Capital; IDLES; Shame; Yard Act; Dry Cleaning; English Teacher;
      Squid; Wunderhorse; Just Mustard; Sprints; Goat Girl; Viagra Boys; Amyl and the Sniffers; Interpol; The Cure`,
    Alternative: `Wolf Alice; The Last Dinner Party; Wet Leg; Alvvays; The Big Moon; Florence Road; Foals; The Cribs;
      Sky Larkin; Arctic Monkeys; The Strokes; Bloc Party; Florence + the Machine; The Killers; Sam Fender; Paramore;
      The 1975; St. Vincent; Nilüfer Yanya; Tame Impala`,
    'Indie Rock': `The National; Bon Iver; The War on Drugs; Kurt Vile; Sharon Van Etten; Angel Olsen; Beach House;
      Slowdive; Wye Oak; Mitski; Arcade Fire; Phosphorescent; Vampire Weekend; Belle and Sebastian`,
    Folk: `Big Thief; Adrianne Lenker; Phoebe Bridgers; Laura Marling; Aldous Harding; This Is the Kit; Cate Le Bon;
      Fleet Foxes; Lankum; Waxahatchee; boygenius; Bob Dylan`,
    'Post-Rock': `Mogwai; Explosions in the Sky; Sigur Rós; Godspeed You! Black Emperor; The Twilight Sad;
      Black Country, New Road; The World Is a Beautiful Place & I Am No Longer Afraid to Die`,
    Electronic: `Bicep; Overmono; Four Tet; Floating Points; Caribou; Jon Hopkins; Hot Chip; LCD Soundsystem; Metronomy;
      Kelly Lee Owens; Gold Panda; The Chemical Brothers; Massive Attack; Portishead; Björk; Daft Punk; !!!`,
    'Hip-Hop': `Little Simz; Loyle Carner; Young Fathers; Kae Tempest; Kendrick Lamar; Stormzy; Run the Jewels;
      Tyler, The Creator; Kneecap`,
    Jazz: 'Ezra Collective; Kokoroko; Nubya Garcia; Kamasi Washington; GoGo Penguin; Yussef Dayes',
    Pop: `Self Esteem; CMAT; Robyn; Charli xcx; Lorde; Dua Lipa; Taylor Swift; Beyoncé; Billie Eilish; Chappell Roan;
      Harry Styles; Coldplay; Adele`,
    Rock: `Radiohead; The Smile; Pulp; Blur; Oasis; PJ Harvey; Nick Cave & The Bad Seeds; Queens of the Stone Age;
      Foo Fighters; Nirvana; Pearl Jam; Muse; Bruce Springsteen; Metallica; AC/DC`,
    Psychedelic:
      'King Gizzard & The Lizard Wizard; Khruangbin; The Flaming Lips; Nirvana',
    'J-Pop': '東京事変; 椎名林檎; 宇多田ヒカル; サカナクション; Perfume',
  },
  splitNames,
);

/** These rank above an artist's songs in the demo diary. */
export const TOP_SONG_TITLES_BY_ARTIST: Record<string, string[]> = mapValues(
  {
    'Fontaines D.C.':
      'Starburster; Favourite; I Love You; Jackie Down the Line; Romance; Televised Mind',
    'Wolf Alice':
      "Don't Delete the Kisses; Silk; Bros; The Last Man on Earth; Moaning Lisa Smile",
    Wunderhorse: 'Midas; Teal; Purple; Rain; Leader of the Pack',
    'Big Thief': 'Simulation Swarm; Vampire Empire; Not; Change',
    'Little Simz': 'Gorilla; Venom; Introvert; Woman; Point and Kill',
    Bicep: 'Glue; Apricots; Atlas; Aura; Opal',
    'Wet Leg': 'Chaise Longue; Angelica; Ur Mum; Too Late Now',
    Radiohead: 'Creep; No Surprises; Karma Police; Let Down; Reckoner',
    Pulp: 'Common People; Disco 2000; Babies; Underwear',
  },
  splitNames,
);

/** Every other song and album title is invented from these words. */
export const TITLE_WORDS = {
  adjectives: splitNames(
    'Paper; Golden; Slow; Northern; Electric; Quiet; Late; Silver; Hollow; Neon; Open; Wild; Blue; Distant',
  ),
  nouns: splitNames(
    'Lanterns; Hours; Motorway; Weather; Gardens; Signals; Harbour; Summer; Rooms; Tides; Static; Parade; Orbit; Embers; Avenue',
  ),
};
