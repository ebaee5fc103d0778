/** A photo that the app refuses. The user is told the `reason`. */
export class PhotoError extends Error {
  name = 'PhotoError';

  constructor(readonly reason: 'tooLarge' | 'tooMany' | 'unreadable') {
    super(`Photo refused with reason=${reason}`);
  }
}
