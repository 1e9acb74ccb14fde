/** Biographies by artist name. Every artist is invented. */
export const ARTIST_BIOS = {
  'Haneul Kwon':
    'Paints the last half hour of daylight in thin layers of oil on linen. Born in Mokpo in 1984, she works from a rooftop studio in Seoul.',
  'Mina Seo':
    'Trained as an astronomer before turning to kinetic sculpture. Her brass and glass machines move so slowly that they appear to stand still.',
  'Lea Okafor':
    'A painter and printmaker between Lagos and Seoul whose subject is the threshold: doors, gates and the people waiting at them.',
  'Jun Paik':
    'Makes drawings by counting things, one dot at a time. He has kept a daily record of the weather since 2011.',
  'Idris Valcourt':
    'Born in Marseille in 1979. His hard-edged landscapes begin as paper cutouts, arranged on the studio floor at noon.',
  'Sora Byeon':
    'Dyes ramie with indigo that she grows on Ganghwa Island, timing each bath to the tide.',
  'Doyun Maeng':
    'A potter in Icheon who fires white porcelain in a wood kiln twice a year and exhibits the failures beside the rest.',
  'Yerin Tak':
    'Photographs apartment blocks in the week before demolition, using a large-format camera and available light.',
  'Gaon Pyo':
    'Builds rooms out of mulberry paper, thread and air. She studied architecture in Daegu and Delft.',
  'Seul Eo':
    'An ink painter who works on the floor with brushes of her own making. She lives in Damyang.',
  'Taeo Gil':
    'A former sign maker who bends neon into the handwriting of his neighbors in Euljiro.',
  'Narae Ok':
    'Composes with field recordings of markets, stairwells and bathhouses, for installations of up to forty speakers.',
  'Hyeon Bong': 'Carves granite offcuts from quarries in Pocheon, removing as little as he can.',
  'Bom Seok': 'Paints small gouaches of meals shared with friends. Born in Jeonju in 1995.',
  'Roa Yeom':
    'Works in lacquer and mother-of-pearl, applying a centuries-old craft to bottle caps and takeout lids.',
  'Iseul Gye': 'A filmmaker whose slow, wordless videos follow people on night shifts.',
  'Miru Ham': 'Weaves tapestries from weather radar images on a secondhand jacquard loom.',
  'Dasom Pi':
    'Draws comics without characters: empty classrooms, bus shelters and corridors, in colored pencil.',
  'Wonu Jegal':
    'Welds sculpture from the scrap of the machine shops around his studio, and credits each shop by name.',
  'Chorong Ma': 'A glassblower based in Namyangju who casts the gaps between everyday objects.',
  'Eunho Dokgo':
    'Has painted the same mountain from the same window since 1988, in mineral pigment on silk.',
  'Areum Sagong': 'A typographer and book artist who treats Hangul letters as floor plans.',
  'Hwi Namgung':
    'Writes software that grows imaginary plants, then prints them as botanical plates.',
  'Sena Bin':
    'Makes soft sculpture from wedding quilts and work clothes donated by her family in Busan.',
  'Ijun Mok': 'A woodworker who rebuilds discarded chairs so that they need one another to stand.',
  'Pureum Gam': 'Paints gardens at night, by headlamp, and corrects nothing in the morning.',
  'Rahee Ong': 'Uses scent, steam and warm stone to make sculpture that is felt before it is seen.',
  'Sion Gyeon':
    'A street photographer who has walked every stop of Seoul’s Line 2, and started again.',
  'Danbi Eum': 'Prints woodblocks the size of doors, by foot, with help from dancers.',
  'Garam Pyeon':
    'Follows rivers from source to sea and paints with the silt that he collects on the way.',
  'Noemi Halvorsrud':
    'A Norwegian painter of ice, fog and other things with no clear edge. She lives in Tromsø.',
  'Tomás Quiraldo':
    'Born in Oaxaca in 1972. Builds walls of unfired clay that are returned to the ground after each exhibition.',
  'Anouk Verstraelen':
    'A Belgian photographer of museum storerooms, loading docks and the backs of paintings.',
  'Kaito Mizunara':
    'Folds single sheets of steel as though they were paper. He works in a former shipyard in Onomichi.',
  'Priya Ranganel':
    'Draws maps of cities from the memories of people who have left them. Born in Chennai, based in Queens.',
  'Oskar Lindevall':
    'Makes lamps, clocks and other instruments that keep the time of somewhere else.',
  'Zainab Oyelaru':
    'Paints life-size portraits of her sitters at rest, on grounds of hand-stamped cloth.',
  'Matteo Brandolese':
    'A fresco restorer by training, he paints new fragments of walls that never existed.',
  'Linh Dao-Merrin':
    'Works with lacquer, eggshell and family letters, between Hanoi and Melbourne.',
  'Esra Kayalıdere': 'An Istanbul-born sculptor who casts the corners of rooms she has rented.',
  'Wren Abernoth': 'Stitches quilts from sails, tents and parachutes in a barn in coastal Maine.',
  'Calloway Finch':
    'Paints diners, laundromats and gas stations at closing time. Born in Tulsa in 1968.',
  'Marisol Etxandi':
    'A choreographer and sculptor whose objects are finished by the people who move them.',
  'Desmond Achterly': 'Has photographed the same Brooklyn block every Sunday for thirty years.',
  'Yael Morgenthal':
    'Makes large graphite drawings of knots, nets and tangled cable, each over several months.',
  'Kofi Amankrah':
    'Assembles relief sculpture from radio parts and speaker cloth. He lives in Accra and the Bronx.',
  'Ines Carvalhal':
    'Paints tiles in Porto and installs them in patterns with one deliberate error.',
  'Bao Lindqvist': 'An animator who paints each frame on glass and wipes it away to make the next.',
  'Odalys Ferrant':
    'Born in Havana in 1981. Her collages join seed catalogs, ferry schedules and family snapshots.',
  'Thaddeus Okimoto':
    'Builds wooden instruments that are played by drafts, footsteps and changes in humidity.',
  'Signe Aldermark':
    'A Danish weaver who works only in undyed wool, sorted into more than sixty grays.',
  'Rafiq Belhadar':
    'Turns calligraphy into architecture, in plaster screens cut by hand. He lives in Tunis.',
  'June Castellaw':
    'A self-taught painter who began at sixty-four, after a career driving a city bus.',
  'Milo Straszny':
    'Prints posters for events that will not take place, on a letterpress in Ridgewood.',
  'Amara Delacourt': 'Makes cyanotypes of harbor water by lowering the paper from piers at night.',
  'Teodora Vâlceanu':
    'A Romanian painter of crowded interiors in which every object is borrowed from a friend.',
  'Hollis Nakagiri': 'Works in ceramics and stand-up comedy, sometimes on the same evening.',
  'Céleste Ouvrard':
    'Bends colored light with prisms and water, in installations that change with the hour.',
  'Emeka Thorsby': 'A video artist who restages home movies with the original cast, decades later.',
  'Paloma Irigaray-Nott':
    'Casts fruit, bread and tools in colored wax, and replaces them as they slump.',
  'Arlo Pemberdy': 'Paints very small pictures of very large weather, on matchbox lids.',
  'Suvi Rautalampi': 'A Finnish sculptor who works with birch bark, felt and borrowed furniture.',
};

export type ArtistName = keyof typeof ARTIST_BIOS;
