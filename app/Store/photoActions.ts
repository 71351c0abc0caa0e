import type { PhotoPickResult, PhotoSource } from '@Services/Photos/photoServices';
import type { ActionContext } from '@Services/services';
import type { RecordTarget } from '@Types/photos';

import type { CoreRuntime } from './coreRuntime';
import { saveRecord } from './recordActions';
import { updateSettings } from './settingsStore';

/** Opens the picker. If Android destroys the activity meanwhile, `attachPendingPhoto` finishes. */
export async function pickPhoto(
  context: ActionContext,
  target: RecordTarget,
  source: PhotoSource,
): Promise<PhotoPickResult> {
  await updateSettings(context, { pendingPhotoTarget: target });
  try {
    return await context.services.photoPicker.pick(source);
  } finally {
    await updateSettings(context, { pendingPhotoTarget: null });
  }
}

/** Saves the photo from a picker that outlived the previous launch. */
export async function attachPendingPhoto(runtime: CoreRuntime): Promise<void> {
  const target = runtime.settingsStore.getState().pendingPhotoTarget;
  if (!target) return;
  const photo = await runtime.services.photoPicker.getPendingPhoto();
  if (photo) await saveRecord(runtime, target, { photoBytes: photo.bytes });
  await updateSettings(runtime, { pendingPhotoTarget: null });
}
