import { buildHours } from './hours';
import type { DemoDistrict } from './types';

export const SAMCHEONG: DemoDistrict = {
  label: 'Samcheong',
  city: 'Seoul',
  timeZone: 'Asia/Seoul',
  center: [37.5796, 126.981],
  halls: [
    {
      name: 'Sogyeok Art Hall',
      address: '54 Samcheong-ro, Jongno-gu, Seoul',
      coordinates: [37.5817, 126.9798],
      weeklyHours: buildHours('10:00', '18:00', { wed: ['10:00', '21:00'] }),
      description:
        'Three daylit galleries around a gravel court, across the road from the palace wall.',
      admissionText: 'Free',
      lastAdmissionMinutes: 30,
      closedDays: [24],
      phone: '+82 2-0000-0101',
      websiteUrl: 'https://sogyeok.example.com',
      exhibitions: [
        {
          title: 'The Low Sun',
          artists: ['Haneul Kwon'],
          days: [-44, 1],
          description:
            'Fourteen paintings of the same western horizon, made over one winter. They hang in order, so the sun sets as you walk through the rooms.',
        },
        {
          title: 'White on Purpose',
          artists: ['Doyun Maeng'],
          days: [-18, 52],
          description: 'Forty moon jars from a single firing, including the nine that collapsed.',
        },
        {
          title: 'Far Side',
          artists: ['Mina Seo'],
          days: [48, 110],
          description: 'New machines that turn away from whoever looks at them.',
        },
      ],
    },
    {
      name: 'Gallery Onul',
      address: '12 Yulgok-ro 3-gil, Jongno-gu, Seoul',
      coordinates: [37.5806, 126.9841],
      weeklyHours: buildHours('11:00', '18:00', { mon: null }),
      description: 'Two floors of new painting and print in a converted courtyard house.',
      admissionText: 'Free',
      specialHours: [{ day: 5, hours: ['11:00', '21:00'] }],
      phone: '+82 2-0000-0102',
      exhibitions: [
        {
          title: 'Three Doors',
          artists: ['Lea Okafor'],
          days: [-3, 43],
          description:
            'Okafor paints the three front doors she has held keys to, at full size and from memory. Upstairs are the prints in which she worked out their colors.',
        },
        {
          title: 'Counting Rain',
          artists: ['Jun Paik'],
          days: [-35, 4],
          description:
            'One dot for every drop that Paik heard on his skylight during last summer’s monsoon. July alone fills a wall.',
        },
      ],
    },
    {
      name: 'Space Bukchon',
      address: '31 Bukchon-ro 5-gil, Jongno-gu, Seoul',
      coordinates: [37.5773, 126.9791],
      weeklyHours: buildHours('11:00', '19:00'),
      description:
        'An artist-run space for textiles and installation, with a tea counter on the roof.',
      admissionText: '₩5,000',
      websiteUrl: 'https://spacebukchon.example.com',
      exhibitions: [
        {
          title: 'Tide Tables',
          artists: ['Sora Byeon'],
          days: [-20, 38],
          description:
            'Twenty-eight lengths of indigo ramie, one for each day of a lunar month. The dye line on each marks the height of that morning’s tide.',
        },
        {
          title: '종이의 집',
          artists: ['Gaon Pyo'],
          days: [-9, 30],
          description:
            'A full-size paper replica of the artist’s childhood home, light enough to sway as you pass. Shoes off at the door.',
          extraClosedDays: [0, 1],
        },
      ],
    },
    {
      name: 'Anguk Projects',
      address: '7 Yunboseon-gil, Jongno-gu, Seoul',
      coordinates: [37.5772, 126.9839],
      weeklyHours: buildHours('12:00', '19:00', { mon: null, tue: null }),
      description: 'One tall room that gives an artist a season to make one work.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Slow Orbit',
          artists: ['Mina Seo'],
          days: [6, 64],
          description:
            'Nine brass rings circle a lamp, the outermost once in the run of the exhibition. Come twice to see that it has moved.',
        },
        {
          title: 'Stone, Barely',
          artists: ['Hyeon Bong'],
          days: [-60, -1],
          description: 'Seven granite blocks, each altered by a single cut.',
        },
      ],
    },
    {
      name: 'Bukchon Museum of Paper',
      address: '88 Bukchon-ro, Jongno-gu, Seoul',
      coordinates: [37.5828, 126.9832],
      weeklyHours: buildHours('09:30', '18:00', { tue: null, sat: ['09:30', '20:00'] }),
      description:
        'A small museum of works on and of paper, with a working hanji studio in the basement.',
      admissionText: '₩12,000; under 19 free',
      lastAdmissionMinutes: 60,
      closedDays: [17, 18, 19],
      phone: '+82 2-0000-0103',
      websiteUrl: 'https://papermuseum.example.com',
      exhibitions: [
        {
          title:
            'Everything We Carried Up the Hill and Everything We Left at the Bottom: Twelve Artists on Moving House in a Growing City',
          artists: [
            'Gaon Pyo',
            'Yerin Tak',
            'Dasom Pi',
            'Areum Sagong',
            'Danbi Eum',
            'Sena Bin',
            'Priya Ranganel',
            'Esra Kayalıdere',
            'Linh Dao-Merrin',
            'Odalys Ferrant',
            'Teodora Vâlceanu',
            'Seul Eo',
          ],
          days: [-27, 75],
          description:
            'Twelve artists who have moved a total of 104 times consider what survives the journey. The exhibition climbs all three floors, from packing lists and floor plans to a room of things that were never unpacked.',
          bookingUrl: 'https://papermuseum.example.com/tickets',
        },
        {
          title: '먹과 바람',
          artists: ['Seul Eo'],
          days: [-12, 21],
          description:
            'Ink paintings made outdoors in a bamboo grove, with the wind allowed to move the paper.',
        },
      ],
    },
    {
      name: 'Hwadong Photo Room',
      address: '19 Yulgok-ro 1-gil, Jongno-gu, Seoul',
      coordinates: [37.5794, 126.9821],
      weeklyHours: buildHours('10:00', '17:00', { sun: ['12:00', '17:00'] }),
      description: 'Photography and a reading library above a former stationery shop.',
      admissionText: '₩3,000',
      exhibitions: [
        {
          title: 'Last Tenants',
          artists: ['Yerin Tak'],
          days: [-15, 27],
          description:
            'Portraits of emptied apartments, where wallpaper keeps the outline of every wardrobe and clock.',
        },
        {
          title: 'Verso',
          artists: ['Anouk Verstraelen'],
          days: [-6, 45],
          description:
            'The backs of famous paintings, photographed at actual size with their labels and repairs.',
        },
      ],
    },
    {
      name: 'Palpan House',
      address: '22 Samcheong-ro 7-gil, Jongno-gu, Seoul',
      coordinates: [37.5851, 126.9809],
      weeklyHours: buildHours('10:30', '17:30', { sun: null, mon: null }),
      description: 'A 1930s residence and garden that admits eight visitors at a time.',
      admissionText: '₩10,000, tea included',
      exhibitions: [
        {
          title: 'One Mountain',
          artists: ['Eunho Dokgo'],
          days: [-30, 60],
          description:
            'Thirty-six years of Inwangsan, shown beside the window from which it was painted.',
          isReservationRequired: true,
          bookingUrl: 'https://palpan.example.com/visit',
        },
        {
          title: 'Night Garden',
          artists: ['Pureum Gam'],
          days: [-10, 35],
          description: 'Paintings made after dark in the garden outside, shown by lamplight.',
          hoursOverride: buildHours('17:00', '21:00'),
          state: 'withdrawn',
        },
      ],
    },
  ],
};
