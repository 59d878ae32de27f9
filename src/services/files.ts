export type PickFileResult =
  | {status: 'picked'; name: string; bytes: Uint8Array}
  | {status: 'cancelled'}
  | {status: 'too_large'};

/** No method leaves a temporary copy behind. Each rejects on an I/O error. */
export type Files = {
  /** Shows the system file picker and reads the file, unless it exceeds `maxByteCount`. */
  pickFile: (maxByteCount: number) => Promise<PickFileResult>;
  /** Shows the system save dialog. */
  saveFile: (name: string, bytes: Uint8Array) => Promise<'saved' | 'cancelled'>;
  /** Deletes the image and file copies that a terminated process left behind. */
  deleteTemporaryFiles: () => Promise<void>;
};
