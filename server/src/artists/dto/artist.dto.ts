export class ArtistSummary {
  id!: string;
  name!: string;
}

export class Artist extends ArtistSummary {
  bio!: string;
  updatedAt!: string;
}

export class ArtistPage {
  items!: Artist[];
  nextCursor!: string | null;
}
