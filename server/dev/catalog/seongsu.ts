import { buildHours } from './hours';
import type { DemoDistrict } from './types';

export const SEONGSU: DemoDistrict = {
  label: 'Seongsu',
  city: 'Seoul',
  timeZone: 'Asia/Seoul',
  center: [37.544, 127.054],
  halls: [
    {
      name: 'Boiler Room Seongsu',
      address: '74 Seongsui-ro, Seongdong-gu, Seoul',
      coordinates: [37.5421, 127.0562],
      weeklyHours: buildHours('11:00', '20:00'),
      description: 'Large installations in a former dye works, with the boilers still in place.',
      admissionText: '₩14,000',
      lastAdmissionMinutes: 60,
      specialHours: [{ day: 4, hours: ['11:00', '24:00'] }],
      websiteUrl: 'https://boilerroom.example.com',
      exhibitions: [
        {
          title: 'Forty Stairwells',
          artists: ['Narae Ok'],
          days: [-24, 40],
          description:
            'Footsteps from forty buildings climb a tower of speakers. Stand in the middle and the whole city goes home at once.',
          bookingUrl: 'https://boilerroom.example.com/tickets',
        },
        {
          title: 'Sailcloth',
          artists: ['Wren Abernoth'],
          days: [-10, 68],
          description:
            'Quilts the size of mainsails, hung where the loading doors let in the wind.',
        },
        {
          title: 'Please Move the Sculpture',
          artists: ['Marisol Etxandi'],
          days: [15, 77],
          description: 'Thirty padded forms that visitors rearrange all day.',
        },
      ],
    },
    {
      name: 'Last & Awl',
      address: '11 Yeonmujang 5-gil, Seongdong-gu, Seoul',
      coordinates: [37.5436, 127.0531],
      weeklyHours: buildHours('12:00', '19:00', { mon: null }),
      description: 'Design and craft in an old shoe workshop.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: 'Leaning Chairs',
          artists: ['Ijun Mok'],
          days: [-12, 26],
          description: 'Eighteen broken chairs, repaired so that each holds up the next.',
        },
        {
          title: 'Birch and Felt',
          artists: ['Suvi Rautalampi'],
          days: [-38, 2],
          description: 'Furniture lent by neighbors and wrapped for a Finnish winter.',
        },
      ],
    },
    {
      name: 'Forest Edge Gallery',
      address: '28 Seoulsup 2-gil, Seongdong-gu, Seoul',
      coordinates: [37.5466, 127.0478],
      weeklyHours: buildHours('10:00', '18:00', { mon: null }),
      description: 'A glass pavilion for art about the natural world.',
      admissionText: '₩6,000',
      closedDays: [12],
      phone: '+82 2-0000-0401',
      exhibitions: [
        {
          title: 'Chance of Showers',
          artists: ['Miru Ham'],
          days: [-9, 53],
          description: 'Ten storms, woven from the radar images of the minute they reached Seoul.',
        },
        {
          title: 'Headlamp',
          artists: ['Pureum Gam'],
          days: [-1, 39],
          description:
            'Hydrangeas, weeds and moths, in the colors they have at two in the morning.',
        },
        {
          title: 'Seed Library',
          artists: ['Hwi Namgung', 'Odalys Ferrant'],
          days: [45, 100],
          description: 'Real and invented seeds, filed in the same drawers.',
          state: 'draft',
        },
      ],
    },
    {
      name: 'Unit 304',
      address: '115 Achasan-ro, Seongdong-gu, Seoul',
      coordinates: [37.5457, 127.0574],
      weeklyHours: buildHours('14:00', '20:00', { mon: null, tue: null, wed: null }),
      description:
        'A studio that four artists clear out for exhibitions. Take the freight elevator.',
      admissionText: 'Free',
      exhibitions: [
        {
          title: '이불 산맥',
          artists: ['Sena Bin'],
          days: [-6, 18],
          description: 'A mountain range sewn from three generations of wedding quilts.',
        },
        {
          title: 'Soft Opening',
          artists: ['Hollis Nakagiri'],
          days: [-42, -4],
          description: 'Teapots with bad timing, and other ceramic jokes.',
        },
        {
          title: 'Dry Season',
          artists: ['Garam Pyeon'],
          days: [19, 40],
          description: 'Paintings of streams that now run under roads.',
        },
      ],
    },
    {
      name: 'Red Brick Archive',
      address: '40 Ttukseom-ro 9-gil, Seongdong-gu, Seoul',
      coordinates: [37.5404, 127.0526],
      weeklyHours: buildHours('10:00', '19:00', { thu: null }),
      description: 'Graphic design and photography in a 1970s rice warehouse.',
      admissionText: '₩7,000',
      exhibitions: [
        {
          title: 'Rooms Shaped Like Letters',
          artists: ['Areum Sagong'],
          days: [-20, 34],
          description: 'The fourteen consonants of Hangul, built as models of houses.',
        },
        {
          title: 'Circle Line',
          artists: ['Sion Gyeon'],
          days: [-29, 11],
          description:
            'One photograph from each station of Line 2, hung in a loop with no beginning.',
        },
        {
          title: 'Shade Structures',
          artists: ['Rafiq Belhadar'],
          days: [-13, 57],
          description:
            'Plaster screens fill the warehouse windows and write a poem across the floor each afternoon.',
        },
      ],
    },
  ],
};
