export const limits = {
  fileBytes: 25 * 1024 * 1024,
  imagePixels: 50_000_000,
  photoLongEdge: 1600,
  photosPerRecord: 10,
  templateItems: 1000,
  nameLength: 200,
  noteLength: 20_000,
  pageSize: 50,
  maxPageSize: 200,
} as const;
