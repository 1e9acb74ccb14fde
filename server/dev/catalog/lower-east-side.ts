import { buildHours } from './hours';
import type { DemoDistrict } from './types';

export const LOWER_EAST_SIDE: DemoDistrict = {
  label: 'Lower East Side',
  city: 'New York',
  timeZone: 'America/New_York',
  center: [40.719, -73.9895],
  halls: [
    {
      name: 'Notions',
      address: '88 Orchard St, New York, NY',
      coordinates: [40.7181, -73.9902],
      weeklyHours: buildHours('12:00', '18:00', { mon: null, tue: null }),
      description: 'A storefront that kept the name and the drawers of a button shop.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Everything Is Borrowed',
          artists: ['Teodora Vâlceanu'],
          days: [-10, 32],
          description:
            'Crowded interiors, with a wall label that lists who lent each lamp and cat.',
        },
        {
          title: 'Tight Five',
          artists: ['Hollis Nakagiri'],
          days: [-2, 27],
          description: 'Five vases walk into a gallery. The artist performs on Saturdays at four.',
        },
      ],
    },
    {
      name: 'Rivington Reading Room',
      address: '142 Rivington St, New York, NY',
      coordinates: [40.7194, -73.9857],
      weeklyHours: buildHours('11:00', '19:00'),
      description: 'A bookshop in front, prints and drawings in the back.',
      admissionText: 'Free',
      phone: '+1 212-555-0121',
      exhibitions: [
        {
          title: 'Postponed Indefinitely',
          artists: ['Milo Straszny'],
          days: [-19, 22],
          description: 'Cancellation notices for the artist’s earlier imaginary events.',
        },
        {
          title: 'Queens by Heart',
          artists: ['Priya Ranganel'],
          days: [-6, 50],
          description: 'A borough mapped from directions given in 31 languages.',
        },
        {
          title: 'Door Prints',
          artists: ['Lea Okafor'],
          days: [14, 56],
          description: 'Etchings of tenement entrances, made during a summer on the block.',
        },
      ],
    },
    {
      name: 'Eldridge Works',
      address: '125 Eldridge St, New York, NY',
      coordinates: [40.7187, -73.9919],
      weeklyHours: buildHours('13:00', '20:00', { mon: null }),
      description: 'Video and performance in a former garment loft.',
      admissionText: '$10 suggested',
      lastAdmissionMinutes: 30,
      websiteUrl: 'https://eldridgeworks.example.com',
      exhibitions: [
        {
          title: 'Reunion Tapes',
          artists: ['Emeka Thorsby'],
          days: [-15, 38],
          description: 'Four families act out their own home movies, thirty years on.',
        },
        {
          title: 'Rehearsal for Furniture',
          artists: ['Marisol Etxandi', 'Ijun Mok'],
          days: [-5, 12],
          description: 'Two performers and twelve unreliable chairs, on the hour.',
          isReservationRequired: true,
          bookingUrl: 'https://eldridgeworks.example.com/rsvp',
          hoursOverride: buildHours('16:00', '20:00', { mon: null, tue: null }),
        },
      ],
    },
    {
      name: 'Bellwether & Daughter',
      address: '171 Stanton St, New York, NY',
      coordinates: [40.7206, -73.9849],
      weeklyHours: buildHours('11:00', '18:00', { sun: null, mon: null }),
      description: 'Sculpture and craft in a rear carriage house.',
      admissionText: 'Free',
      closedDays: [8],
      exhibitions: [
        {
          title: 'Loud Fabric',
          artists: ['Kofi Amankrah'],
          days: [-21, 7],
          description: 'Speaker cloth from Bronx sound systems, stretched and still humming.',
        },
        {
          title: 'Day-Old Bread',
          artists: ['Paloma Irigaray-Nott'],
          days: [-55, -6],
          description: 'A bakery counter in beeswax.',
        },
        {
          title: 'Undyed',
          artists: ['Signe Aldermark', 'Suvi Rautalampi'],
          days: [-7, 45],
          description: 'Wool, felt and bark in the colors that they came in.',
        },
      ],
    },
    {
      name: 'Half Basement',
      address: '47 Hester St, New York, NY',
      coordinates: [40.7161, -73.9897],
      weeklyHours: buildHours('12:00', '19:00', { wed: null }),
      description: 'Five steps down, with a ceiling that tall visitors remember.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Local Time',
          artists: ['Oskar Lindevall'],
          days: [-9, 43],
          description: 'A clock for each neighbor, set to the place they call on Sundays.',
        },
        {
          title: 'Lunch for Two',
          artists: ['Bom Seok', 'June Castellaw'],
          days: [-1, 34],
          description:
            'Two painters who have never met exchanged pictures of their lunch for a year.',
        },
      ],
    },
  ],
};
