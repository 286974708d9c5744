import { titleSubject } from '../reading/labels';
import { tidy } from '../reading/words';

/** The headings in force at a point of a page. */
export class Outline {
  private headings: string[] = [];
  /** Older pages title a table with a bold line or a layout cell. */
  title: string | undefined;
  private titleWasUsed = false;
  private line = '';
  private readonly outside: { headings: string[]; title?: string }[] = [];

  /** Nearest first. */
  labels(): string[] {
    return [this.title, ...this.headings.toReversed()].filter(
      (label): label is string => !!label
    );
  }

  addHeading(level: number, text: string): void {
    this.headings = this.headings.slice(0, level);
    this.headings[level] = text;
    // `Curso 2024/25` divides what a title began; any other heading ends it.
    if (!/\d{4}/.test(text)) this.title = undefined;
  }

  /** Headings inside a section end with it. `name` heads it from outside. */
  openSection(name = ''): void {
    this.outside.push({ headings: this.headings, title: this.title });
    if (titleSubject(name)) [this.title, this.titleWasUsed] = [name, false];
  }

  closeSection(): void {
    Object.assign(this, this.outside.pop());
  }

  write(text: string): void {
    this.line += text;
  }

  endLine(): void {
    const line = this.line && tidy(this.line);
    this.line = '';
    if (!line || /^[\d\W]*$/.test(line)) return;
    if (titleSubject(line)) [this.title, this.titleWasUsed] = [line, false];
    else if (this.titleWasUsed && !/\d/.test(line)) this.title = undefined;
  }

  /** After a table, whose own cells are no titles for the next. */
  resumeAfterTable(title: string | undefined): void {
    [this.title, this.titleWasUsed] = [title, true];
  }
}
