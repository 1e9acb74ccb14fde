import { buildHours } from './hours';
import type { DemoDistrict } from './types';

export const HANNAM: DemoDistrict = {
  label: 'Hannam',
  city: 'Seoul',
  timeZone: 'Asia/Seoul',
  center: [37.537, 127.0005],
  halls: [
    {
      name: 'Hangang Annex',
      address: '41 Dokseodang-ro, Yongsan-gu, Seoul',
      coordinates: [37.5345, 127.0052],
      weeklyHours: buildHours('10:00', '18:00'),
      description: 'A former pump house with one long gallery and a view of the river.',
      admissionText: 'Free',
      lastAdmissionMinutes: 20,
      phone: '+82 2-0000-0201',
      exhibitions: [
        {
          title: 'Noon, Again',
          artists: ['Idris Valcourt'],
          days: [-2, 55],
          description:
            'Mountains with no shadows, in yellow, black and white. Valcourt’s first exhibition in Korea brings together twenty canvases and the cutouts behind them.',
        },
        {
          title: 'Silt',
          artists: ['Garam Pyeon'],
          days: [-25, 19],
          description:
            'The Han from source to estuary in 31 panels, each painted with the mud of its own bank.',
        },
      ],
    },
    {
      name: 'Namsan Slope Museum',
      address: '60 Itaewon-ro 55-gil, Yongsan-gu, Seoul',
      coordinates: [37.5392, 126.9984],
      weeklyHours: buildHours('10:00', '18:00', { mon: null, fri: ['10:00', '21:00'] }),
      description:
        'A private museum of sculpture and light that steps down the hillside in five terraces.',
      admissionText: '₩18,000',
      lastAdmissionMinutes: 60,
      specialHours: [{ day: 7, hours: ['10:00', '16:00'] }],
      websiteUrl: 'https://namsanslope.example.com',
      exhibitions: [
        {
          title: 'A Room for Four O’Clock',
          artists: ['Céleste Ouvrard'],
          days: [-40, 80],
          description:
            'Prisms and shallow pools carry daylight through the building. No two hours look alike.',
          isReservationRequired: true,
          bookingUrl: 'https://namsanslope.example.com/book',
        },
        {
          title: 'Creases',
          artists: ['Kaito Mizunara'],
          days: [-14, 66],
          description: 'Eleven steel sheets, each folded once, weighing nineteen tons in all.',
        },
        {
          title: 'Borrowed Ground',
          artists: ['Tomás Quiraldo'],
          days: [21, 120],
          description:
            'A winding clay wall, built from the soil dug out for the museum’s new wing.',
        },
      ],
    },
    {
      name: 'Gallery Mulgyeol',
      address: '18 Hannam-daero 20-gil, Yongsan-gu, Seoul',
      coordinates: [37.5362, 127.0068],
      weeklyHours: buildHours('11:00', '19:00', { sun: null, mon: null }),
      description: 'International painting, on the second floor behind a flower shop.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Whiteout',
          artists: ['Noemi Halvorsrud'],
          days: [-21, 6],
          description: 'Nearly white canvases in which a coastline appears after a minute or two.',
        },
        {
          title: 'Sitting Down',
          artists: ['Zainab Oyelaru'],
          days: [12, 58],
          description: 'Nine portraits of women at the end of the working day.',
        },
      ],
    },
    {
      name: 'Third Stair',
      address: '9 Usadan-ro 10-gil, Yongsan-gu, Seoul',
      coordinates: [37.5338, 126.9978],
      weeklyHours: buildHours('13:00', '20:00', { tue: null, wed: null }),
      description: 'First solo exhibitions, at the top of a steep alley.',
      admissionText: 'Pay what you like',
      exhibitions: [
        {
          title: '오늘의 반찬',
          artists: ['Bom Seok'],
          days: [-8, 16],
          description:
            'A year of side dishes in 365 gouaches, each labeled with who was at the table.',
        },
        {
          title: 'After Class',
          artists: ['Dasom Pi'],
          days: [-50, -9],
          description: 'Colored-pencil drawings of a school in the hour after everyone has left.',
        },
        {
          title: 'Corridor Light',
          artists: ['Dasom Pi', 'Iseul Gye'],
          days: [20, 47],
          description: 'Drawings and a short film of the same hallway, made a decade apart.',
        },
      ],
    },
    {
      name: 'Oru Foundation',
      address: '240 Itaewon-ro, Yongsan-gu, Seoul',
      coordinates: [37.5366, 127.0003],
      weeklyHours: buildHours('11:00', '19:00', { mon: null }),
      description: 'Contemporary craft, with a shop and a materials library.',
      admissionText: '₩8,000',
      closedDays: [9, 10],
      phone: '+82 2-0000-0202',
      exhibitions: [
        {
          title: 'Single Use',
          artists: ['Roa Yeom'],
          days: [-16, 41],
          description:
            'Takeout containers given thirty coats of lacquer and inlaid with shell, made to last a thousand years.',
        },
        {
          title: 'Sixty Grays',
          artists: ['Signe Aldermark'],
          days: [-5, 49],
          description: 'Wall-size weavings in the natural colors of a single flock.',
        },
      ],
    },
    {
      name: 'Hillside Cabinet',
      address: '27 Hoenamu-ro 44-gil, Yongsan-gu, Seoul',
      coordinates: [37.5405, 127.0012],
      weeklyHours: buildHours('12:00', '18:00'),
      description: 'Twelve square meters for very small works.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Pocket Storms',
          artists: ['Arlo Pemberdy'],
          days: [-11, 24],
          description: 'Typhoons and blizzards on matchbox lids. Magnifying glasses are provided.',
        },
        {
          title: 'Elsewhere Time',
          artists: ['Oskar Lindevall'],
          days: [30, 72],
          description: 'Lamps that rise and set with the sun in six other cities.',
          state: 'draft',
        },
        {
          title: 'Thimble Gardens',
          artists: ['Pureum Gam'],
          days: [-17, 13],
          description: 'Thirty night gardens, none wider than a thumb.',
        },
      ],
    },
  ],
};
