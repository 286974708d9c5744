import {
  use,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TextScaleLimit } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme/tokens';
import { fieldStyles, OutlinedField, type FieldProps } from './Field';

export interface InputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string | null | undefined;
  onChange: (text: string) => void;
}

/** The bare input, for a frame of one's own such as a search or message box. */
export function Input({
  label,
  value,
  onChange,
  style,
  ...props
}: InputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      value={value ?? ''}
      onChangeText={onChange}
      maxFontSizeMultiplier={use(TextScaleLimit)}
      placeholderTextColor={palette.muted}
      selectionColor={palette.primary}
      style={[
        fieldStyles.control,
        fieldStyles.text,
        { color: palette.text },
        style,
      ]}
      {...props}
    />
  );
}

type TextFieldProps = FieldProps & InputProps & { trailing?: ReactNode };

export function TextField({
  hint,
  error,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  return (
    <OutlinedField label={input.label} hint={hint} error={error}>
      <Input style={input.multiline && styles.multiline} {...input} />
      {trailing}
    </OutlinedField>
  );
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(isShown ? 'common.hideTyped' : 'common.showTyped')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 104,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
