import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BODIES,
  findBody,
  findSpecialty,
} from '@trayecto/domain/catalogue/bodies';
import { PROVINCES } from '@trayecto/domain/catalogue/provinces';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField } from './TextField';

type CatalogueFieldProps = Omit<SelectFieldProps, 'options' | 'label'> & {
  label?: string;
};

const PROVINCE_OPTIONS = PROVINCES.map(({ code, name }) => ({
  value: code,
  label: name,
}));

const withCode = ({ code, name }: { code: string; name: string }) =>
  ({ value: code, label: `${code} · ${name}` }) as const;

const BODY_OPTIONS = BODIES.map(withCode);

export function ProvinceField(props: CatalogueFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('common.province')}
      options={PROVINCE_OPTIONS}
      {...props}
    />
  );
}

export function BodyField(props: CatalogueFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField label={t('common.body')} options={BODY_OPTIONS} {...props} />
  );
}

const UNLISTED = 'unlisted';

/**
 * A body's specialties, or a typed code for one that is not listed. A code
 * means nothing in another body, so clear it when the body changes.
 */
export function SpecialtyField({
  body,
  ...props
}: CatalogueFieldProps & { body: string }): ReactElement {
  const { t } = useTranslation();
  const [typingFor, setTypingFor] = useState<string | null>(null);
  const isTyping =
    typingFor === body ||
    (Boolean(props.value) && !findSpecialty(body, props.value ?? ''));
  const listed = findBody(body)?.specialties.map(withCode);
  return (
    <>
      <SelectField
        label={t('common.specialty')}
        hint={listed ? undefined : t('common.chooseBodyFirst')}
        {...props}
        error={isTyping ? undefined : props.error}
        options={
          listed
            ? [
                ...listed,
                { value: UNLISTED, label: t('common.otherSpecialty') },
              ]
            : []
        }
        value={isTyping ? UNLISTED : props.value}
        onChange={choice => {
          setTypingFor(choice === UNLISTED ? body : null);
          props.onChange(choice === UNLISTED ? '' : choice);
        }}
      />
      {isTyping && (
        <TextField
          label={t('common.specialtyCode')}
          inputMode="numeric"
          maxLength={3}
          value={props.value}
          onChange={code => {
            setTypingFor(body);
            props.onChange(code);
          }}
          error={props.error}
        />
      )}
    </>
  );
}
