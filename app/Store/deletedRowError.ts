/** The row that an action targets was deleted after its screen had loaded it, so a retry fails too. */
export class DeletedRowError extends Error {}
