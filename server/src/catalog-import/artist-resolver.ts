import type { ArtistsService } from '../artists/artists.service';
import { CreateArtist } from '../artists/dto/artist-input.dto';
import { FieldErrorsException } from '../common/field-errors';
import { validateInput } from '../common/validation';
import type { StoredArtist } from './catalog-import.repository';
import type { ImportContext } from './record-importer';
import { createKey, RecordIndex } from './record-index';
import type { TableRow } from './table/table-row';

const COLUMN = 'artists';
const NAME_SEPARATOR = /[;|\n]/;

const splitNames = (text: string, separator: RegExp) =>
  text
    .split(separator)
    .map((name) => name.trim())
    .filter(Boolean);

/** Turns the names in an `artists` cell into IDs, and creates the artists that are new. */
export class ArtistResolver {
  private readonly storedArtists: RecordIndex<StoredArtist>;
  /** Promises, so that concurrent rows that name the same new artist create one record. */
  private readonly newArtistIdByKey = new Map<string, Promise<string>>();

  constructor(
    private readonly artists: ArtistsService,
    storedArtists: StoredArtist[],
    private readonly context: ImportContext,
  ) {
    this.storedArtists = new RecordIndex((artist) => [artist.name], storedArtists);
  }

  async resolveArtistIds(row: TableRow): Promise<string[]> {
    const artistIds = new Set<string>();
    for (const name of this.readNames(row)) {
      const storedArtists = this.storedArtists.findItems(name);
      if (storedArtists.length > 1) {
        row.addError(COLUMN, `Several artists are named "${name}". Rename one of them.`);
      }
      artistIds.add(storedArtists.at(0)?.id ?? (await this.getNewArtistId(name)));
    }
    return [...artistIds];
  }

  /** A comma may separate two artists, or a surname and a given name. Stored artists decide. */
  private readNames(row: TableRow): string[] {
    const text = row.getText(COLUMN) ?? '';
    const isStored = (name: string) => this.storedArtists.findItems(name).length > 0;
    if (NAME_SEPARATOR.test(text) || !text.includes(',') || isStored(text)) {
      return splitNames(text, NAME_SEPARATOR);
    }
    const names = splitNames(text, /,/);
    if (names.every(isStored)) return names;

    row.addError(
      COLUMN,
      'Ambiguous comma: one artist or several. Separate artists with ";", ' +
        'or end a single name that holds a comma with ";".',
    );
    return [];
  }

  private getNewArtistId(name: string): Promise<string> {
    const key = createKey([name]);
    const artistId = this.newArtistIdByKey.get(key) ?? this.createArtist(name);
    this.newArtistIdByKey.set(key, artistId);
    return artistId;
  }

  private async createArtist(name: string): Promise<string> {
    try {
      const artist = await this.artists.createArtist(await validateInput(CreateArtist, { name }));
      this.context.createdArtistNames.push(name);
      return artist.id;
    } catch (error) {
      if (!(error instanceof FieldErrorsException)) throw error;
      throw new FieldErrorsException({ artistIds: error.message });
    }
  }
}
