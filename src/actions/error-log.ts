const MAX_ERROR_COUNT = 30;

export interface LoggedError {
  /** Epoch milliseconds. */
  loggedAt: number;
  /** Technical text for the diagnostic report. It never holds a name or an address. */
  text: string;
}

export class ErrorLog {
  private errors: LoggedError[] = [];

  appendError(text: string): void {
    this.errors = [...this.errors, { loggedAt: Date.now(), text }].slice(-MAX_ERROR_COUNT);
  }

  listErrors(): LoggedError[] {
    return this.errors;
  }
}
