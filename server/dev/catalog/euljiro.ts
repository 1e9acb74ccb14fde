import { buildHours } from './hours';
import type { DemoDistrict } from './types';

export const EULJIRO: DemoDistrict = {
  label: 'Euljiro',
  city: 'Seoul',
  timeZone: 'Asia/Seoul',
  center: [37.5662, 126.992],
  halls: [
    {
      name: 'Fourth Floor Walk-Up',
      address: '130 Eulji-ro, Jung-gu, Seoul',
      coordinates: [37.5659, 126.9912],
      weeklyHours: buildHours('13:00', '21:00'),
      description: 'Above a tile shop and two printers. Follow the green tape up the stairs.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Open Late',
          artists: ['Taeo Gil'],
          days: [-14, 42],
          description:
            'Notes left on shop doors around the block, remade in neon: back in ten minutes, gone to lunch, thank you for forty years.',
        },
        {
          title: 'Coming Soon',
          artists: ['Milo Straszny'],
          days: [-5, 23],
          description:
            'Letterpress posters for sixty events that will never happen. Take one with you.',
        },
      ],
    },
    {
      name: 'Lathe',
      address: '17 Changgyeonggung-ro 5-gil, Jung-gu, Seoul',
      coordinates: [37.5674, 126.9961],
      weeklyHours: buildHours('12:00', '19:00', { sun: null, mon: null }),
      description: 'Sculpture in a working metal alley.',
      admissionText: 'Free',
      phone: '+82 2-0000-0501',
      exhibitions: [
        {
          title: 'Offcuts',
          artists: ['Wonu Jegal'],
          days: [-18, 25],
          description: 'Twenty-two sculptures from the scrap bins of twenty-two neighbors.',
        },
        {
          title: 'Signal and Cloth',
          artists: ['Kofi Amankrah'],
          days: [10, 54],
          description: 'Reliefs built from radios bought in the electronics arcade next door.',
        },
      ],
    },
    {
      name: 'Cheonggye Window',
      address: '160 Cheonggyecheon-ro, Jung-gu, Seoul',
      coordinates: [37.5678, 126.9924],
      weeklyHours: buildHours('08:00', '24:00'),
      description: 'A row of shop windows by the stream, viewed from the sidewalk.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Still Life, Slowly',
          artists: ['Paloma Irigaray-Nott'],
          days: [-23, 31],
          description: 'Wax fruit under warm lamps, a little lower every day.',
        },
        {
          title: '간판 없는 가게',
          artists: ['Taeo Gil', 'Sion Gyeon'],
          days: [-70, -25],
          description: 'Photographs of shops that have no sign, and a sign made for each.',
        },
        {
          title: 'Night Bus',
          artists: ['Iseul Gye'],
          days: [16, 60],
          description: 'The N15 route in real time, playing from dusk until midnight.',
        },
      ],
    },
    {
      name: 'Ink & Ream',
      address: '24 Chungmu-ro 9-gil, Jung-gu, Seoul',
      coordinates: [37.5641, 126.9934],
      weeklyHours: buildHours('11:00', '18:00', { sun: null }),
      description: 'Drawings and artists’ books in a paper wholesaler’s stockroom.',
      admissionText: '₩4,000',
      closedDays: [6],
      exhibitions: [
        {
          title: 'Weather Diary',
          artists: ['Jun Paik'],
          days: [-11, 37],
          description:
            'All of Paik’s daily notebooks, open to today’s date in every year since 2011.',
        },
        {
          title: 'Streets I Could Still Walk',
          artists: ['Priya Ranganel'],
          days: [-28, 9],
          description:
            'Maps of eleven hometowns, drawn from interviews with people who work in Euljiro.',
        },
        {
          title: '활자 산책',
          artists: ['Areum Sagong'],
          days: [-4, 50],
          description:
            'A walk through the printing alleys, set in metal type rescued from the last foundry.',
        },
      ],
    },
    {
      name: 'Basement Nine',
      address: '9 Supyo-ro, Jung-gu, Seoul',
      coordinates: [37.5648, 126.9891],
      weeklyHours: buildHours('15:00', '22:00', { mon: null, tue: null }),
      description: 'Sound and video in a former karaoke bar.',
      admissionText: '₩5,000',
      lastAdmissionMinutes: 30,
      exhibitions: [
        {
          title: 'Bathhouse Choir',
          artists: ['Narae Ok'],
          days: [-7, 28],
          description: 'The echoes of six closed bathhouses, one to each singing room.',
        },
        {
          title: 'Same Cast',
          artists: ['Emeka Thorsby'],
          days: [-3, 46],
          description: 'A birthday party from 1994 plays beside its shot-for-shot remake.',
          hoursOverride: buildHours('18:00', '22:00', { mon: null, tue: null }),
        },
      ],
    },
  ],
};
