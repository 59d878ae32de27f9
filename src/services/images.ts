export type Images = {
  /**
   * Shows the system photo picker and resolves with the URI of a temporary copy of each image,
   * or with an empty array on cancel. An image that the picker could not copy is `null`.
   */
  pickImages: (maxImageCount: number) => Promise<(string | null)[]>;
  /** Resolves with the text of each QR code in the image. Rejects if the image is unreadable. */
  decodeImage: (uri: string) => Promise<string[]>;
  /** Deletes the temporary copy, never the original. */
  deleteImage: (uri: string) => Promise<void>;
};
