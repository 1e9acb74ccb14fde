export class District {
  id!: string;
  label!: string;
  city!: string;
  centerLat!: number;
  centerLng!: number;
  zoom!: number;
  radiusMeters!: number;
  updatedAt!: string;
}

export class DistrictWithCount extends District {
  /** The exhibitions that are open that day within `radiusMeters` of the center. */
  exhibitionCount!: number;
}

export class DistrictList {
  items!: DistrictWithCount[];
}

export class DistrictPage {
  items!: District[];
  nextCursor!: string | null;
}
