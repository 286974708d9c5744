import { tidy } from '../../platform/textFiles';
import { titleSubject } from '../reading/labels';

/** The headings in force at a point of a page. */
export class Outline {
  private headings: string[] = [];
  /** Older pages title a table with a bold line or a layout cell. */
  private title: string | undefined;

  private isSpent = false;
  private line = '';
  private readonly outside: { headings: string[]; title?: string }[] = [];

  /** Nearest first. */
  labels(): string[] {
    return [this.title, ...this.headings.toReversed()].filter(
      (label): label is string => !!label
    );
  }

  /** For a table with no caption: what headed the one before does not head it. */
  ownLabels(): string[] {
    return this.isSpent ? [this.headings[1] ?? ''] : this.labels();
  }

  addHeading(level: number, text: string): void {
    this.headings = this.headings.slice(0, level);
    this.headings[level] = text;
    this.isSpent = false;
    // `Curso 2024/25` divides what a title began; any other heading ends it.
    if (!/\d{4}/.test(text)) this.title = undefined;
  }

  /** Headings inside a section end with it. `name` heads it from outside. */
  openSection(name = ''): void {
    this.outside.push({ headings: this.headings, title: this.title });
    if (titleSubject(name)) this.setTitle(name);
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
    if (titleSubject(line)) this.setTitle(line);
    else if (/^(curso|año)\b.*\d/i.test(line)) this.isSpent = false;
  }

  private setTitle(title: string): void {
    [this.title, this.isSpent] = [title, false];
  }

  /** Returns a way back to now, for after a table, whose cells are no titles for the next. */
  bookmark(): (wasDated: boolean) => void {
    const { title, isSpent, headings } = this;
    return wasDated => {
      this.title = title;
      this.isSpent = wasDated || (isSpent && headings === this.headings);
    };
  }
}
