/** The app declined a file or a request. The owner reads `title` and `message` as they are. */
export class RefusalError extends Error {
  readonly title: string;

  constructor(title: string, message: string) {
    super(message);
    this.title = title;
  }
}
