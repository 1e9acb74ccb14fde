import { Circle, Path } from 'react-native-svg';

import type { ArtworkPalette } from '../../theme/artworkPalettes';

// Each composition draws on an 80 × 100 canvas, and keeps its subject near the center because a
// wide frame crops the top and bottom.

export function Sun({ primary, foreground }: ArtworkPalette) {
  return (
    <>
      <Circle cx={40} cy={42} r={24} fill={primary} />
      <Path
        d="M0 48h80v1.6H0zM0 55h80v2.4H0zM0 62.5h80v3.2H0zM0 70h80v4H0zM0 78h80v4.8H0zM0 86h80v5.4H0zM0 94h80v6H0z"
        fill={foreground}
      />
    </>
  );
}

export function Orbits({ foreground, accent }: ArtworkPalette) {
  return (
    <>
      {[8, 14, 20, 27, 34, 41, 49, 58].map((radius, index) => (
        <Circle
          key={radius}
          cx={50 - index * 2}
          cy={50 + index}
          r={radius}
          fill="none"
          stroke={foreground}
          strokeWidth={2.6 - index * 0.28}
        />
      ))}
      <Circle cx={51} cy={49} r={4} fill={accent} />
    </>
  );
}

export function Arches({ primary, foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Path d="M11 100V50a29 29 0 0 1 58 0v50z" fill={primary} />
      <Path d="M22 100V53a18 18 0 0 1 36 0v47z" fill={accent} />
      <Path d="M33 100V57a7 7 0 0 1 14 0v43z" fill={foreground} />
    </>
  );
}

function Waves({ primary, foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Circle cx={58} cy={29} r={7} fill={accent} />
      {[32, 45, 58, 71, 84].map((top, index) => (
        <Path
          key={top}
          d={`M0 ${String(top)}q20 -10 40 1t40 -1V100H0z`}
          fill={index < 3 ? primary : foreground}
          opacity={index < 3 ? 0.3 + index * 0.25 : 0.7}
        />
      ))}
    </>
  );
}

function Peaks({ primary, foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Circle cx={61} cy={31} r={9} fill={accent} />
      <Path d="M-6 100 30 28l36 72z" fill={foreground} />
      <Path d="M26 100 57 54l31 46z" fill={primary} />
    </>
  );
}

// One path instead of 30 circles: each SVG element is a native view.
const DOT_GRID_PATH = Array.from({ length: 30 }, (_, index) => {
  const column = index % 5;
  const row = Math.floor(index / 5);
  const radius = 1.2 + (column + row) * 0.55;
  const arc = ['a', radius, radius, 0, 1, 0];
  return [
    'M',
    12 + column * 14 - radius,
    12 + row * 15,
    ...arc,
    2 * radius,
    0,
    ...arc,
    -2 * radius,
    0,
  ];
})
  .flat()
  .join(' ');

function Dots({ foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Path d={DOT_GRID_PATH} fill={foreground} />
      <Circle cx={40} cy={57} r={4.6} fill={accent} />
    </>
  );
}

function Quarters({ primary, foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Path d="M0 50a40 40 0 0 1 40 -40v40zM40 100V50a40 40 0 0 1 40 40v10z" fill={primary} />
      <Path d="M40 0h40v10a40 40 0 0 1 -40 40zM0 50h40a40 40 0 0 1 -40 40z" fill={foreground} />
      <Circle cx={68} cy={50} r={6} fill={accent} />
    </>
  );
}

function Steps({ primary, foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Circle cx={25} cy={40} r={11} fill={accent} />
      <Path d="M0 100V76h14V65h14V54h14V43h14V32h14V21h10v79z" fill={primary} />
      <Path d="M20 100V87h14V76h14V65h14V54h18v46z" fill={foreground} />
    </>
  );
}

function Vessel({ primary, foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Circle cx={55} cy={39} r={15} fill={accent} />
      <Path d="M0 72h80v28H0z" fill={primary} />
      <Path
        d="M28 25h16c-4 9 -3 14 4 20c11 10 7 27 -2 35H26c-9 -8 -13 -25 -2 -35c7 -6 8 -11 4 -20z"
        fill={foreground}
      />
    </>
  );
}

function Rays({ primary, foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Path
        d="M40 68 0 56V38zM40 68 0 14V0h10zM40 68 31 0h18zM40 68 70 0h10v14zM40 68 80 38v18z"
        fill={primary}
      />
      <Circle cx={40} cy={68} r={15} fill={accent} />
      <Path d="M0 68h80v32H0z" fill={foreground} />
    </>
  );
}

function Columns({ primary, foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Path d="M16 36v40M48 48v34" stroke={primary} strokeWidth={12} strokeLinecap="round" />
      <Path d="M32 20v38M64 28v38" stroke={foreground} strokeWidth={12} strokeLinecap="round" />
      <Circle cx={48} cy={32} r={6} fill={accent} />
      <Circle cx={32} cy={74} r={6} fill={accent} />
    </>
  );
}

function Eclipse({ primary, foreground, accent }: ArtworkPalette) {
  return (
    <>
      <Path d="M40 0h40v100H40z" fill={primary} />
      <Path d="M40 24a26 26 0 0 0 0 52z" fill={foreground} />
      <Path d="M40 34a16 16 0 0 1 0 32z" fill={accent} />
    </>
  );
}

export const COMPOSITIONS = [
  Sun,
  Orbits,
  Arches,
  Waves,
  Peaks,
  Dots,
  Quarters,
  Steps,
  Vessel,
  Rays,
  Columns,
  Eclipse,
];
