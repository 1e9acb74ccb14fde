import { ArtistsService } from '../../src/artists/artists.service';
import { CreateArtist } from '../../src/artists/dto/artist-input.dto';
import { validateInput } from '../../src/common/validation';
import { DistrictsService } from '../../src/districts/districts.service';
import { CreateDistrict } from '../../src/districts/dto/district-input.dto';
import { CreateExhibition } from '../../src/exhibitions/dto/exhibition-input.dto';
import { ExhibitionEditingService } from '../../src/exhibitions/exhibition-editing.service';
import { CreateHall } from '../../src/halls/dto/hall-input.dto';
import { HallsService } from '../../src/halls/halls.service';
import { ARTIST_BIOS } from '../catalog/artists';
import { DEMO_DISTRICTS } from '../catalog/districts';
import type { DemoDistrict, DemoHall } from '../catalog/types';
import { buildDistrictInput, buildExhibitionInput, buildHallInput } from './catalog-inputs';
import { FEED_TITLES } from './demo-visitor';
import { IdRegistry } from './id-registry';
import { getLocalDate } from './local-date';
import type { ServiceContainer } from './service-container';

export class CatalogSeeder {
  readonly artists = new IdRegistry();
  readonly halls = new IdRegistry();
  readonly exhibitions = new IdRegistry();

  constructor(private readonly app: ServiceContainer) {}

  /** Leaves `FEED_TITLES` as drafts, and the exhibitions to withdraw as published. */
  async createCatalog(): Promise<void> {
    for (const [name, bio] of Object.entries(ARTIST_BIOS)) {
      const input = await validateInput(CreateArtist, { name, bio });
      const artist = await this.app.get(ArtistsService).createArtist(input);
      this.artists.addId(name, artist.id);
    }
    for (const district of DEMO_DISTRICTS) {
      const input = await validateInput(CreateDistrict, buildDistrictInput(district));
      await this.app.get(DistrictsService).createDistrict(input);
      for (const hall of district.halls) await this.createHall(hall, district);
    }
  }

  async publishFeedExhibitions(): Promise<void> {
    for (const title of FEED_TITLES) await this.setPublished(title, true);
  }

  async withdrawExhibitions(): Promise<void> {
    const exhibitions = DEMO_DISTRICTS.flatMap(({ halls }) => halls)
      .flatMap((hall) => hall.exhibitions)
      .filter(({ state }) => state === 'withdrawn');
    for (const { title } of exhibitions) await this.setPublished(title, false);
  }

  private async createHall(hall: DemoHall, district: DemoDistrict): Promise<void> {
    const today = getLocalDate(district.timeZone);
    const hallInput = await validateInput(CreateHall, buildHallInput(hall, district, today));
    const { id: hallId } = await this.app.get(HallsService).createHall(hallInput);
    this.halls.addId(hall.name, hallId);

    for (const exhibition of hall.exhibitions) {
      const input = await validateInput(CreateExhibition, {
        ...buildExhibitionInput(exhibition, hall, today),
        hallId,
        artistIds: exhibition.artists.map((name) => this.artists.getId(name)),
        published: exhibition.state !== 'draft' && !FEED_TITLES.includes(exhibition.title),
      });
      const id = await this.app.get(ExhibitionEditingService).insertExhibition(input);
      this.exhibitions.addId(exhibition.title, id);
    }
  }

  private async setPublished(title: string, published: boolean): Promise<void> {
    await this.app
      .get(ExhibitionEditingService)
      .updateExhibition(this.exhibitions.getId(title), { published });
  }
}
