/** The row that receives a picker result after Android has destroyed the activity. */
export interface PendingPhotoTarget {
  recordId: string;
}
