/** An input that cannot become a session. `message` is technical; `userMessage` is shown to the player. */
export class RecordingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
  ) {
    super(message);
    this.name = 'RecordingError';
  }
}
