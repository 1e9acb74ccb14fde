import { Injectable } from '@nestjs/common';

import { requireFound } from '../common/assertions';
import type { Exhibition } from './dto/exhibition.dto';
import { toExhibition } from './exhibition-row';
import { ExhibitionsRepository } from './exhibitions.repository';

interface ReadOptions {
  /** The date of `availability`. Defaults to each hall's local date. */
  date?: string;
  includeDrafts?: boolean;
}

/** Exhibitions as visitors see them: a draft is a 404, and a withdrawn one is readable by ID. */
@Injectable()
export class ExhibitionsService {
  constructor(private readonly repository: ExhibitionsRepository) {}

  async getExhibition(id: string, options: ReadOptions = {}): Promise<Exhibition> {
    const [exhibition] = await this.getExhibitions([id], options);
    return exhibition;
  }

  /** Returns one exhibition for each of `ids`, in the same order. */
  async getExhibitions(ids: string[], options: ReadOptions = {}): Promise<Exhibition[]> {
    const { date, includeDrafts = false } = options;
    const rows = ids.length > 0 ? await this.repository.findByIds(ids, includeDrafts) : [];
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return ids.map((id) => toExhibition(requireFound(rowsById.get(id), 'Exhibition'), date));
  }

  async listByHall(hallId: string, date?: string): Promise<Exhibition[]> {
    const rows = await this.repository.findByHall(hallId);
    return rows.map((row) => toExhibition(row, date));
  }

  async listByArtist(artistId: string, date?: string): Promise<Exhibition[]> {
    const rows = await this.repository.findByArtist(artistId);
    return rows.map((row) => toExhibition(row, date));
  }
}
