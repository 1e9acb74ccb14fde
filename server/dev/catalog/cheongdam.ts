import { buildHours } from './hours';
import type { DemoDistrict } from './types';

export const CHEONGDAM: DemoDistrict = {
  label: 'Cheongdam',
  city: 'Seoul',
  timeZone: 'Asia/Seoul',
  center: [37.525, 127.045],
  halls: [
    {
      name: 'Dosan Contemporary',
      address: '412 Dosan-daero, Gangnam-gu, Seoul',
      coordinates: [37.5236, 127.0428],
      weeklyHours: buildHours('10:00', '18:30', { sun: null }),
      description: 'Mid-career surveys in a windowless concrete hall, lit from above.',
      admissionText: 'Free',
      lastAdmissionMinutes: 30,
      phone: '+82 2-0000-0301',
      websiteUrl: 'https://dosan.example.com',
      exhibitions: [
        {
          title: 'Walls That Never Were',
          artists: ['Matteo Brandolese'],
          days: [-22, 33],
          description:
            'Fresco fragments from an imaginary villa, complete with invented damage and a restorer’s report.',
        },
        {
          title: 'Eggshell Letters',
          artists: ['Linh Dao-Merrin'],
          days: [-22, 33],
          description:
            'A grandmother’s letters, copied in lacquer and sanded until only some words remain.',
        },
      ],
    },
    {
      name: 'Atelier Yeon',
      address: '15 Apgujeong-ro 79-gil, Gangnam-gu, Seoul',
      coordinates: [37.5268, 127.0462],
      weeklyHours: buildHours('11:00', '19:00', { mon: null }),
      description: 'Glass and ceramics, shown on one twenty-meter table.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'The Space Between Cups',
          artists: ['Chorong Ma'],
          days: [-13, 29],
          description: 'The gaps in a kitchen cupboard, cast in pale green glass.',
        },
        {
          title: 'One Wrong Tile',
          artists: ['Ines Carvalhal'],
          days: [9, 51],
          description: 'Four thousand blue tiles cover the floor. One of them is upside down.',
        },
        {
          title: 'Rice Bowls',
          artists: ['Doyun Maeng', 'Roa Yeom'],
          days: [-24, 8],
          description:
            'A potter makes a hundred bowls, and a lacquer artist mends the ones that crack.',
        },
      ],
    },
    {
      name: 'Maison Sora Art Space',
      address: '33 Seolleung-ro 162-gil, Gangnam-gu, Seoul',
      coordinates: [37.5259, 127.0415],
      weeklyHours: buildHours('11:00', '20:00'),
      description: 'Commissioned installations, two floors below the street.',
      admissionText: '₩15,000',
      lastAdmissionMinutes: 45,
      exhibitions: [
        {
          title: 'Warm Stone',
          artists: ['Rahee Ong'],
          days: [-19, 47],
          description:
            'A dim room of heated river stones, scented with pine smoke and rain. Visitors are welcome to lie down.',
          isReservationRequired: true,
          bookingUrl: 'https://maisonsora.example.com/reserve',
        },
        {
          title: 'Flora Incognita',
          artists: ['Hwi Namgung'],
          days: [-33, 3],
          description: 'Botanical plates of two hundred plants that exist only as code.',
        },
      ],
    },
    {
      name: 'Gallery Baekro',
      address: '8 Samseong-ro 149-gil, Gangnam-gu, Seoul',
      coordinates: [37.5243, 127.0489],
      weeklyHours: buildHours('10:00', '18:00', { sun: null, mon: null, sat: ['11:00', '17:00'] }),
      description:
        'A family gallery that has shown Korean ink and abstraction for three generations.',
      admissionText: 'Free',
      phone: '+82 2-0000-0302',
      exhibitions: [
        {
          title: '산, 다시',
          artists: ['Eunho Dokgo'],
          days: [-7, 36],
          description: 'Recent small paintings on silk, in which the mountain is mostly cloud.',
        },
        {
          title: 'Early Horizons',
          artists: ['Haneul Kwon'],
          days: [-75, -20],
          description:
            'Student works and sketchbooks from the painter’s years by the harbor in Mokpo.',
        },
      ],
    },
    {
      name: 'Prism Seoul',
      address: '52 Hakdong-ro 97-gil, Gangnam-gu, Seoul',
      coordinates: [37.5221, 127.0471],
      weeklyHours: buildHours('12:00', '21:00', { mon: null }),
      description: 'Film and moving image in three black boxes, open late.',
      admissionText: '₩9,000',
      lastAdmissionMinutes: 40,
      exhibitions: [
        {
          title: 'Night Shift',
          artists: ['Iseul Gye'],
          days: [-17, 44],
          description:
            'A baker, a nurse and a subway cleaner work through the same night on three screens. The loop runs 38 minutes.',
        },
        {
          title: 'Wiped Clean',
          artists: ['Bao Lindqvist'],
          days: [-4, 62],
          description:
            'Five animations, shown beside the single pane of glass on which they were all painted.',
        },
      ],
    },
    {
      name: 'Cheongdam Print Club',
      address: '21 Dosan-daero 85-gil, Gangnam-gu, Seoul',
      coordinates: [37.5257, 127.0499],
      weeklyHours: buildHours('10:00', '17:00', { sat: null, sun: null }),
      description: 'A print workshop that hangs its editions in the front room.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Footwork',
          artists: ['Danbi Eum'],
          days: [-26, 14],
          description: 'Door-size woodcuts printed by six dancers, with a film of the printing.',
        },
        {
          title: 'Plaster Alphabet',
          artists: ['Rafiq Belhadar'],
          days: [18, 59],
          description: 'Embossed prints taken from hand-cut screens, without ink.',
        },
      ],
    },
  ],
};
