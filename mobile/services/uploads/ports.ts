// What the photo, logo and report services need from a device.
import type { SignedRequest } from "../ports";

export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * One user's files in one company. Paths are relative, as "folder/name", because iOS moves the app's folder.
 */
export interface FileStore {
  /** The file appears whole or not at all. */
  write(path: string, bytes: Bytes): Promise<void>;
  read(path: string): Promise<Bytes | undefined>;
  /** An address to show or share the file by, good until the app closes. Nothing if there is no such file. */
  uriOf(path: string): Promise<string | undefined>;
  /** The paths of a folder's files. */
  list(folder: string): Promise<string[]>;
  /** Of all the files together. */
  bytesUsed(): Promise<number>;
  remove(path: string): Promise<void>;
  eraseAll(): Promise<void>;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Both resolve whatever the status, and reject when the connection fails. */
export interface Transfers {
  upload(request: SignedRequest, path: string, options: TransferOptions): Promise<{ status: number; text: string }>;
  /** Its replies have a body that streams, which React Native's own `fetch` lacks. */
  fetch(url: string, init: Omit<SignedRequest, "url"> & { signal: AbortSignal }): Promise<Response>;
}

export interface Rendition {
  /** Smaller images are never enlarged. */
  longSide: number;
  /** A JPEG has white where the image was transparent. */
  format: "jpeg" | "png";
  /** From 0 to 1. */
  quality: number;
}

interface RenderedImage {
  bytes: Bytes;
  width: number;
  height: number;
}

export interface DecodedImage {
  /** Upright, and with none of the original's metadata. */
  render(rendition: Rendition): Promise<RenderedImage>;
  release(): void;
}

export interface Images {
  decode(uri: string): Promise<DecodedImage>;
  /** A file's first bytes, to say why it could not be decoded. Nothing if the file is gone. */
  peek(uri: string): Promise<Uint8Array | undefined>;
}

export interface PickedImage {
  uri: string;
  name: string;
  /** Its DateTimeOriginal and OffsetTimeOriginal, as EXIF or XMP writes them. */
  exifTime?: string;
  exifOffset?: string;
}

export type ImageSource = "camera" | "library";

/** Each gives no images when the user backs out. */
export interface ImageSources {
  /** Asks the user, if they have not been asked before. */
  mayUseCamera(): Promise<boolean>;
  takePhoto(): Promise<PickedImage[]>;
  pickFromLibrary(options: { many: boolean }): Promise<PickedImage[]>;
  /** What the camera or library returned to an app that Android had meanwhile killed. */
  takeInterrupted(source: ImageSource, openedAt: number): Promise<PickedImage[]>;
  /** Drops the picker's own copy, once the image has been kept or refused. */
  release(image: PickedImage): void;
}

export interface MediaPorts {
  files: FileStore;
  transfers: Transfers;
  images: Images;
  sources: ImageSources;
  sha256(bytes: Bytes): Promise<string>;
}
