import { type Coordinates, DEFAULT_DISTRICT_RADIUS_METERS } from '@hallway/core';

import type { District, DistrictInput } from '../../../api/types';
import type { FormDefinition } from '../form/formDefinition';

export interface DistrictValues {
  label: string;
  city: string;
  center: Coordinates | null;
  radiusMeters: number;
  zoom: number;
}

const DEFAULT_ZOOM = 14;

export function toDistrictInput({ center, ...values }: DistrictValues): DistrictInput {
  if (!center) throw new Error('toDistrictInput requires validated values, but center is null');
  return { ...values, centerLat: center.lat, centerLng: center.lng };
}

export const DISTRICT_FORM: FormDefinition<District, DistrictValues> = {
  noun: 'district',
  fieldLabels: {
    label: 'name',
    city: 'city',
    center: 'pin',
    radiusMeters: 'radius',
    zoom: 'map zoom',
  },
  serverFieldNames: { centerLat: 'center', centerLng: 'center' },
  toValues: (district) => ({
    label: district?.label ?? '',
    city: district?.city ?? '',
    center: district ? { lat: district.centerLat, lng: district.centerLng } : null,
    radiusMeters: district?.radiusMeters ?? DEFAULT_DISTRICT_RADIUS_METERS,
    zoom: district?.zoom ?? DEFAULT_ZOOM,
  }),
};
