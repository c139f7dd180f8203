import { RefusalError } from '../refusal-error';

/** The refusal of a whole file. */
export class CsvError extends RefusalError {
  constructor(message: string) {
    super('This file cannot be imported', message);
  }
}
