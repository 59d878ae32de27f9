import {MAX_IMAGE_COUNT} from '../import/limits';
import {addImage} from '../import/review/importCollection';
import type {ActionContext} from './actionContext';
import type {PhotosDraft} from './draft';
import {getOpenCollection} from './openCollection';
import {showToast} from './state';

export function createPhotoActions(context: ActionContext) {
  const {services, state, drafts} = context;
  const {images, getRandomBytes} = services;

  /** Resolves with `null` for an unreadable image, which must not stop the others. */
  async function decodeImage(uri: string | null): Promise<string[] | null> {
    return uri === null ? null : images.decodeImage(uri).catch(() => null);
  }

  async function decodeImages(uris: (string | null)[]): Promise<void> {
    let draft: PhotosDraft = {
      kind: 'photos',
      collection: getOpenCollection(context),
      decodedImageCount: 0,
      imageCount: uris.length,
    };
    drafts.setDraft(draft);

    for (const uri of uris) {
      const next: PhotosDraft = {
        ...draft,
        collection: addImage(draft.collection, await decodeImage(uri), getRandomBytes),
        decodedImageCount: draft.decodedImageCount + 1,
      };
      if (!drafts.replaceDraft(draft, next)) {
        return;
      }
      draft = next;
    }
    drafts.setDraft({kind: 'review', collection: draft.collection});
  }

  return {
    /** Adds to the open scan or review, if there is one. */
    async importPhotos(): Promise<void> {
      const uris = await images.pickImages(MAX_IMAGE_COUNT).catch(() => null);
      if (uris === null) {
        showToast(state, {tone: 'error', message: 'Couldn’t open your photos. Try again.'});
        return;
      }
      if (uris.length > MAX_IMAGE_COUNT) {
        // Older Android pickers do not enforce the limit.
        showToast(state, {
          tone: 'error',
          message: `Choose up to ${MAX_IMAGE_COUNT} images at a time.`,
        });
      } else if (uris.length > 0) {
        await decodeImages(uris);
      }
      // A copy that cannot be deleted now is deleted at the next launch.
      await Promise.allSettled(uris.filter(uri => uri !== null).map(images.deleteImage));
    },
  };
}
