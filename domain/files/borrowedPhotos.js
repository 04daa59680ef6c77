/** A job shows the photos of the ticket or inspection that it came from, but cannot change them. */
export const borrowedPhotosOf = (job) =>
  [job.ticket ?? [], job.findings ?? []].flat().flatMap(({ photos }) => photos);
