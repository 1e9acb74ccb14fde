/** The IDs of seeded records of one kind, by name or title. */
export class IdRegistry {
  private readonly idsByName = new Map<string, string>();

  addId(name: string, id: string): void {
    if (this.idsByName.has(name)) throw new Error(`Duplicate demo record name: ${name}`);
    this.idsByName.set(name, id);
  }

  getId(name: string): string {
    const id = this.idsByName.get(name);
    if (!id) throw new Error(`Unknown demo record name: ${name}`);
    return id;
  }
}
