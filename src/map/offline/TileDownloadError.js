/** A failed download. `code` is unreachable, refused, serverError, notImage, noImagery, tooManyTiles or storage. */
export class TileDownloadError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "TileDownloadError";
    this.code = code;
  }
}
