/** What a record or an event shows. Each write of the simulation produces a unique value. */
export interface NoteContent {
  note: string | null;
  photoKey: string | null;
}

/** Null for a row that shows nothing. */
function formatContent(content: NoteContent | null): string | null {
  if (!content || (content.note === null && content.photoKey === null)) return null;
  return `note ${content.note ?? 'none'}, photo ${content.photoKey ?? 'none'}`;
}

/**
 * Predicts the notes that every device must show in the end.
 *
 * - A write by a device that showed the latest content replaces it.
 * - A write by a device that showed outdated content is a conflict. The later `updatedAt` decides
 *   it, so the model stops predicting that row.
 * - A device that showed no content has edited no note, so it must not remove one.
 */
export class NoteModel {
  private readonly notes: { rowId: string; routineId: string | null; content: string }[] = [];
  private readonly replacedContents = new Set<string>();
  private readonly excludedIds = new Set<string | null>();

  /** `routineId` is null for an event, and `written` is null for a deletion. */
  addWrite(
    rowId: string,
    routineId: string | null,
    shown: NoteContent | null,
    written: NoteContent | null,
  ): void {
    const shownContent = formatContent(shown);
    if (shownContent !== null) {
      if (this.replacedContents.has(shownContent)) this.excludedIds.add(rowId);
      this.replacedContents.add(shownContent);
    }
    const content = formatContent(written);
    if (content !== null) this.notes.push({ rowId, routineId, content });
  }

  addRoutineDeletion(routineId: string): void {
    this.excludedIds.add(routineId);
  }

  /** Compares the prediction with what a device shows. */
  findViolations(visibleNotes: readonly NoteContent[]): string[] {
    const visibleContents = new Set(visibleNotes.map(formatContent));
    return this.notes
      .filter(
        ({ rowId, routineId }) => !this.excludedIds.has(rowId) && !this.excludedIds.has(routineId),
      )
      .flatMap(({ rowId, content }) => {
        const isExpected = !this.replacedContents.has(content);
        if (visibleContents.has(content) === isExpected) return [];
        return `${isExpected ? 'lost' : 'reappeared'}: ${content}, row ${rowId}`;
      });
  }
}
