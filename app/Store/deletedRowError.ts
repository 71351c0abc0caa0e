/** An action's target row was deleted after the screen loaded it, so a retry fails too. */
export class DeletedRowError extends Error {}
