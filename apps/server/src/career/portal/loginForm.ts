import type { Element } from 'domhandler';
import { closest, isHidden } from '../../platform/web/dom';
import type { Page } from '../../platform/web/page';

export interface LoginForm {
  form: Element;
  controls: Element[];
  username: Element | undefined;
  password: Element;
}

const CONTROLS = 'input, select, textarea, button';
const USERNAME = /user|usu|login|dni|nif|mail|correo|ident/i;
const NEW_PASSWORD =
  /nuev|new|antigu|old|actual|confirm|repet|repit|cambi|change/i;

export const typeOf = ({ name, attribs }: Element): string =>
  attribs.type?.toLowerCase() ?? (name === 'button' ? 'submit' : 'text');

export const describe = ({ attribs }: Element): string =>
  `${attribs.name} ${attribs.id} ${attribs.autocomplete}`;

export const isTextField = (control: Element): boolean =>
  control.name === 'input' &&
  /^(text|email|tel|number)$/.test(typeOf(control)) &&
  !isHidden(control);

/** Each form's controls. A form opened between table rows closes before its fields. */
function controlsByForm(page: Page): Map<Element, Element[]> {
  const forms = new Map<Element, Element[]>();
  let latest: Element | undefined;
  const byId = new Map(
    page.select('form[id]').map(form => [form.attribs.id, form])
  );
  for (const element of page.select(`form, ${CONTROLS}`)) {
    if (element.name === 'form') {
      latest = element;
      continue;
    }
    const isMisnested =
      latest &&
      /^(table|tbody|tr|td)$/.test((latest.parent as Element).name ?? '');
    const form =
      byId.get(element.attribs.form) ??
      closest(element, /^form$/) ??
      (isMisnested ? latest : undefined);
    if (form && !forms.get(form)?.push(element)) forms.set(form, [element]);
  }
  return forms;
}

/** The form that asks for a password, unless it is there to change one. */
export function findLoginForm(page: Page): LoginForm | undefined {
  if (page.select('input[type=password i]').length === 0) return undefined;
  const found = [...controlsByForm(page)].flatMap(([form, controls]) => {
    const [password, second] = controls.filter(
      control => typeOf(control) === 'password' && !isHidden(control)
    );
    if (!password || second) return [];
    const purpose = `${password.attribs.name} ${form.attribs.action?.split('?')[0]}`;
    const texts = controls.filter(
      control => isTextField(control) && control.attribs.name
    );
    if (texts.length === 0 && NEW_PASSWORD.test(purpose)) return [];
    const before = texts.filter(
      text => controls.indexOf(text) < controls.indexOf(password)
    );
    const username =
      before.findLast(text => USERNAME.test(describe(text))) ??
      before.at(-1) ??
      texts.find(text => USERNAME.test(describe(text)));
    return { form, controls, username, password };
  });
  return found.find(login => login.username) ?? found[0];
}
