/** The server's limits. The app checks them before it saves a record offline. */
export const LIMITS = {
  commentMaxLength: 2000,
  categoryMaxLength: 80,
  projectNameMaxLength: 80,
  projectRadiusMinM: 50,
  projectRadiusMaxM: 50_000,
  trackNameMaxLength: 80,
  photosPerRegistration: 10,
  photoMaxBytes: 30_000_000,
  photoMaxPixels: 64_000_000,
  pointsPerTrack: 500_000,
  pointsPerUpload: 1000,
} as const;
