import type { Element } from 'domhandler';
import iconv from 'iconv-lite';
import type { Submission } from '../../platform/web/browser';
import { textOf } from '../../platform/web/dom';
import { select, type Page } from '../../platform/web/page';
import { notUnderstood } from './failure';
import { describe, isTextField, typeOf, type LoginForm } from './loginForm';

export interface Credentials {
  username: string;
  password: string;
}

const OTHER_BUTTON =
  /cancel|volver|olvid|recuper|limpiar|borrar|certific|cl@ve|ayuda|regist/i;

/** What a browser sends for a control that the user leaves alone. */
function defaultValue(control: Element): string | undefined {
  const { name, attribs } = control;
  if (name === 'textarea') return textOf(control);
  if (name === 'select') {
    const options = select('option', control);
    const option = options.find(one => 'selected' in one.attribs) ?? options[0];
    return option && (option.attribs.value ?? textOf(option));
  }
  const type = typeOf(control);
  if (type === 'checkbox' || type === 'radio')
    return 'checked' in attribs ? (attribs.value ?? 'on') : undefined;
  return /^(submit|image|button|reset|file)$/.test(type)
    ? undefined
    : (attribs.value ?? '');
}

/** As a browser does it, which sends what the charset lacks as `&#8364;`. */
function percentEncode(text: string, charset: string): string {
  const spelled = [...text].map(character =>
    iconv.decode(iconv.encode(character, charset), charset) === character
      ? character
      : `&#${character.codePointAt(0)};`
  );
  return Buffer.from(iconv.encode(spelled.join(''), charset))
    .toString('latin1')
    .replace(/[^\w*.-]/g, byte =>
      byte === ' '
        ? '+'
        : `%${Buffer.from(byte, 'latin1').toString('hex').toUpperCase()}`
    );
}

export function fillIn(
  page: Page,
  { form, controls, username, password }: LoginForm,
  credentials: Credentials
): { action: URL; submission: Submission } {
  const enabled = controls.filter(control => !('disabled' in control.attribs));
  const button = enabled
    .filter(control => /^(submit|image)$/.test(typeOf(control)))
    .find(
      control =>
        !OTHER_BUTTON.test(
          `${textOf(control)} ${control.attribs.value} ${control.attribs.name}`
        )
    );
  const method = button?.attribs.formmethod ?? form.attribs.method;
  if (method?.toLowerCase() !== 'post')
    throw notUnderstood('the login form would put the password in an address');
  const target = button?.attribs.formaction ?? form.attribs.action;
  const action = target?.trim() ? page.resolve(target) : page.url;
  if (!action || !username || !password.attribs.name)
    throw notUnderstood('the login form cannot be filled in');
  if (
    enabled.some(
      control => isTextField(control) && /captcha/i.test(describe(control))
    )
  )
    throw notUnderstood('the login form has a captcha');

  const offered = form.attribs['accept-charset']
    ?.split(/[\s,]+/)
    .find(name => iconv.encodingExists(name));
  const charset = (offered ?? page.encoding).replace(/^utf-16.*/i, 'utf-8');
  const fields = enabled.flatMap((control): string[][] => {
    const { name } = control.attribs;
    if (!name) return [];
    if (control === username) return [[name, credentials.username]];
    if (control === password) return [[name, credentials.password]];
    if (control === button)
      return typeOf(control) === 'image'
        ? [
            [`${name}.x`, '0'],
            [`${name}.y`, '0'],
          ]
        : [[name, control.attribs.value ?? '']];
    const value = defaultValue(control);
    return value === undefined ? [] : [[name, value]];
  });
  const body = fields
    .map(field => field.map(text => percentEncode(text, charset)).join('='))
    .join('&');
  return { action, submission: { body, from: page.url } };
}
