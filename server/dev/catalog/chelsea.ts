import { buildHours } from './hours';
import type { DemoDistrict } from './types';

export const CHELSEA: DemoDistrict = {
  label: 'Chelsea',
  city: 'New York',
  timeZone: 'America/New_York',
  center: [40.748, -74.0045],
  halls: [
    {
      name: 'Harrow & Vane',
      address: '531 W 24th St, New York, NY',
      coordinates: [40.7492, -74.0049],
      weeklyHours: buildHours('10:00', '18:00', { sun: null, mon: null }),
      description: 'Painting and sculpture under the skylights of a former taxi garage.',
      admissionText: 'Free',
      phone: '+1 212-555-0111',
      websiteUrl: 'https://harrowvane.example.com',
      exhibitions: [
        {
          title: 'Closing Time',
          artists: ['Calloway Finch'],
          days: [-16, 40],
          description: 'Twelve large paintings of small businesses, each with one light left on.',
        },
        {
          title: 'Rest Assured',
          artists: ['Zainab Oyelaru'],
          days: [-16, 40],
          description: 'Portraits of home health aides, painted during paid afternoons off.',
        },
      ],
    },
    {
      name: 'Tenth Avenue Kunsthalle',
      address: '210 Tenth Ave, New York, NY',
      coordinates: [40.7471, -74.0043],
      weeklyHours: buildHours('11:00', '18:00', { tue: null, thu: ['11:00', '21:00'] }),
      description: 'A nonprofit with four floors and no collection.',
      admissionText: '$18; students $10',
      lastAdmissionMinutes: 45,
      closedDays: [20],
      phone: '+1 212-555-0112',
      websiteUrl: 'https://tenthavenue.example.com',
      exhibitions: [
        {
          title: 'House Music',
          artists: ['Thaddeus Okimoto'],
          days: [-31, 70],
          description:
            'The building plays itself: doors, drafts and radiators sound sixty wooden instruments.',
          bookingUrl: 'https://tenthavenue.example.com/tickets',
        },
        {
          title: 'Security Deposit',
          artists: ['Esra Kayalıdere'],
          days: [-12, 58],
          description: 'Plaster corners from nine apartments, assembled into one impossible room.',
        },
        {
          title: 'Perihelion',
          artists: ['Mina Seo'],
          days: [25, 115],
          description: 'The first American survey of Seo’s slow machines.',
        },
      ],
    },
    {
      name: 'Pellam Gallery',
      address: '522 W 21st St, New York, NY',
      coordinates: [40.7467, -74.0069],
      weeklyHours: buildHours('10:00', '18:00', { sun: null, mon: null }),
      description: 'Drawing and works on paper since 1991.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Slack',
          artists: ['Yael Morgenthal'],
          days: [-27, 5],
          description: 'Five drawings of rope, each nine feet wide and half a year in the making.',
        },
        {
          title: 'Ferry Schedule',
          artists: ['Odalys Ferrant'],
          days: [11, 53],
          description: 'Collages about the ninety miles between two harbors.',
        },
      ],
    },
    {
      name: 'Pier Light',
      address: '601 W 26th St, New York, NY',
      coordinates: [40.7511, -74.0058],
      weeklyHours: buildHours('11:00', '19:00'),
      description: 'Photography on the ninth floor, facing the Hudson.',
      admissionText: '$12',
      lastAdmissionMinutes: 30,
      exhibitions: [
        {
          title: 'Harbor Blue',
          artists: ['Amara Delacourt'],
          days: [-8, 48],
          description:
            'Cyanotypes exposed by moonlight and developed by the river below the window.',
        },
        {
          title: '1,560 Sundays',
          artists: ['Desmond Achterly'],
          days: [-45, 17],
          description: 'Thirty years of one block, in a single line around the gallery.',
        },
        {
          title: 'Loading Dock',
          artists: ['Anouk Verstraelen'],
          days: [-20, 29],
          description:
            'Masterpieces in their crates, photographed between the truck and the elevator.',
        },
      ],
    },
    {
      name: 'Marlin Street Projects',
      address: '514 W 19th St, New York, NY',
      coordinates: [40.7453, -74.0066],
      weeklyHours: buildHours('12:00', '18:00', { mon: null, tue: null }),
      description: 'Artists from abroad, in their first New York exhibitions.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Second Firing',
          artists: ['Doyun Maeng'],
          days: [-4, 44],
          description: 'Cracked porcelain jars, returned to the kiln until they healed or fell.',
        },
        {
          title: 'Fog Index',
          artists: ['Noemi Halvorsrud'],
          days: [-66, -12],
          description: 'Forty small studies of visibility, from ten miles to none.',
        },
      ],
    },
    {
      name: 'Ostrander Fine Art',
      address: '547 W 27th St, New York, NY',
      coordinates: [40.7507, -74.0031],
      weeklyHours: buildHours('10:00', '17:30', { sat: null, sun: null }),
      description: 'Self-taught and overlooked American painters.',
      admissionText: 'Free',
      phone: '+1 212-555-0113',
      exhibitions: [
        {
          title: 'Next Stop',
          artists: ['June Castellaw'],
          days: [-13, 36],
          description:
            'The M11 bus route, painted from memory by the woman who drove it for 26 years.',
        },
        {
          title: 'Small Craft Warning',
          artists: ['Arlo Pemberdy', 'Wren Abernoth'],
          days: [40, 82],
          description: 'The smallest paintings and the largest quilts of the Atlantic coast.',
          state: 'draft',
        },
      ],
    },
  ],
};
