import type { ComponentType, Ref } from 'react';

import type { RawResponse } from './data/raw-response';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface UploadRequest {
  url: string;
  method: 'PUT' | 'POST';
  headers: Record<string, string>;
  file: LocalFile;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/** Every picker resolves to null when the user cancels. */
export interface DeviceFiles {
  /** Resolves to the photo's URI. */
  pickPhoto(): Promise<string | null>;
  /** The photo that was picked while the system had killed the app, if there is one. */
  recoverPickedPhoto(): Promise<string | null>;
  pickFile(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Re-encodes a photo as an upright JPEG within the edge limit. Rejects if it is no picture. */
  compressPhoto(uri: string): Promise<LocalFile>;
  /** Resolves for every HTTP status, and rejects when there is no response. */
  upload(request: UploadRequest): Promise<RawResponse>;
  storeTemporarily(chunks: Uint8Array<ArrayBuffer>[], name: string, mimeType: string): LocalFile;
  release(file: LocalFile): void;
  /** Deletes every photo, picked file and preview that the app has left on the device. */
  releaseAll(): Promise<void>;
}

export interface Sharing {
  /** Hands the file to the user: a download in a browser, the share sheet on a phone. */
  saveFile: (file: LocalFile) => Promise<void>;
  printHtml: (html: string) => Promise<void>;
}

export interface CameraHandle {
  /** Resolves to the photo's URI. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Resolves to whether the camera may be used. */
  requestAccess(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type PdfFailure = 'password' | 'damaged';

export interface PdfViewProps {
  uri: string;
  /** From 1. */
  page: number;
  /** 1 fits the page's width. */
  zoom: number;
  onLoad: (pageCount: number) => void;
  onPageChange: (page: number) => void;
  onError: (failure: PdfFailure) => void;
}
