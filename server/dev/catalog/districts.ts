import { CHELSEA } from './chelsea';
import { CHEONGDAM } from './cheongdam';
import { EULJIRO } from './euljiro';
import { HANNAM } from './hannam';
import { LOWER_EAST_SIDE } from './lower-east-side';
import { SAMCHEONG } from './samcheong';
import { SEONGSU } from './seongsu';
import type { DemoDistrict } from './types';

export const DEMO_DISTRICTS: DemoDistrict[] = [
  SAMCHEONG,
  HANNAM,
  CHEONGDAM,
  SEONGSU,
  EULJIRO,
  CHELSEA,
  LOWER_EAST_SIDE,
];
