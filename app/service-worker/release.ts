/** The files of one release. The build lists them, and defines the worker's `RELEASE` constant. */
export interface Release {
  /** What a guard needs to open any screen. */
  precacheEntries: { url: string; revision: string | null }[];
  /** The chunks that the entry bundle imports on first use. */
  lazyChunkUrls: string[];
}
