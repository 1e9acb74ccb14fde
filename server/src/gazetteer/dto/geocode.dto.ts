import { MAX_ADDRESS_LENGTH } from '@hallway/core';

import { TextField } from '../../common/fields';

export class GeocodeQuery {
  @TextField({ maxLength: MAX_ADDRESS_LENGTH })
  address!: string;
}

export class GeocodeResult {
  label!: string;
  lat!: number;
  lng!: number;
  timeZone!: string;
  /** Anything but `address` needs a pin correction. */
  precision!: 'address' | 'street' | 'district' | 'city';
}

export class GeocodeResultList {
  /** Best first; empty for an unknown address. */
  items!: GeocodeResult[];
}
