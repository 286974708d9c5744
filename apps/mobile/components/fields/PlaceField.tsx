import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import type { Place, PlaceKind } from '@trayecto/domain/catalogue/schemas';
import { AppText } from '@/components/ui/AppText';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useBringToTop } from '@/components/ui/Scroller';
import { useDebounced } from '@/hooks/useDebounced';
import { usePlaces } from '@/hooks/usePlaces';
import { space } from '@/theme/tokens';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

const MAX_SUGGESTIONS = 5;

interface PlaceFieldProps extends FieldProps {
  /** The text in the field. */
  value: string | null | undefined;
  /** Typing gives the text alone; picking a suggestion gives its place too. */
  onChange: (text: string, place: Place | null) => void;
  /** Left out, both schools and municipalities are suggested. */
  kind?: PlaceKind;
  /** Its places are suggested first. */
  province?: string;
}

function whereItIs(place: Place): string {
  const province = provinceName(place.province);
  return place.kind === 'school' && place.municipalityName !== province
    ? `${place.municipalityName}, ${province}`
    : province;
}

/** Free text with suggestions from the server's schools and municipalities. */
export function PlaceField({
  onChange,
  kind,
  province,
  ...field
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim().slice(0, 100));
  const places = usePlaces({ q, kind, province: province || undefined }).data;
  const suggestions = q && typed && typed === field.value ? places : undefined;
  // Otherwise the suggestions could open behind the keyboard.
  const frame = useBringToTop(Boolean(suggestions?.length));

  return (
    <View ref={frame} style={styles.frame}>
      <TextField
        {...field}
        autoCorrect={false}
        onChange={text => {
          setTyped(text);
          onChange(text, null);
        }}
      />
      {suggestions?.length === 0 && (
        <AppText variant="caption" tone="muted">
          {t(kind === 'school' ? 'common.unlistedSchool' : 'common.noPlaces')}
        </AppText>
      )}
      {suggestions?.length ? (
        <InsetGroup>
          {suggestions.slice(0, MAX_SUGGESTIONS).map(place => (
            <ListRow
              key={place.code}
              icon={
                place.kind === 'school'
                  ? 'school-outline'
                  : 'map-marker-outline'
              }
              trailing={false}
              title={place.name}
              description={whereItIs(place)}
              onPress={() => {
                setTyped('');
                onChange(place.name, place);
              }}
            />
          ))}
        </InsetGroup>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.xs } });
