import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MAX_STOPS, type StopInput } from '@trayecto/domain/rides/route';
import { moveStop } from '@trayecto/domain/rides/stops';
import { timeAtStop } from '@trayecto/domain/rides/timetable';
import { Field } from '@/components/fields/Field';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { BoundField } from '@/hooks/useSchemaForm';
import { space, TOUCH_TARGET } from '@/theme/tokens';
import { stopAt } from './routeValues';
import { StopEditor } from './StopEditor';
import { StopRow } from './StopRow';

const USUAL_GAP_MINUTES = 10;

/** Only the handles start a drag, so that the rest still scrolls the form. */
const HANDLES = { left: 0, width: TOUCH_TARGET };

interface StopsFieldProps extends BoundField<StopInput[]> {
  /** Null when there is no way out to time the stops by. */
  departTime: string | null | undefined;
  province: string;
}

export function StopsField({
  value: stops,
  onChange,
  error,
  departTime,
  province,
}: StopsFieldProps): ReactElement {
  const { t } = useTranslation();
  // One past the last is a new stop.
  const [edited, setEdited] = useState<number>();
  const blank = stopAt(
    '',
    null,
    (stops.at(-1)?.offsetMin ?? 0) + USUAL_GAP_MINUTES
  );
  // A route may pass one place twice, so its repeats are counted into the key.
  const keyOf = ({ label }: StopInput, at: number): string =>
    `${label}#${stops.slice(0, at).filter(stop => stop.label === label).length}`;

  function store(at: number, stop: StopInput): void {
    const next = [...stops];
    next[at] = stop;
    onChange(next.sort((a, b) => a.offsetMin - b.offsetMin));
    setEdited(undefined);
  }

  return (
    <Field
      label={t('rides.form.stops')}
      hint={t('rides.form.stopsHint')}
      error={error}
    >
      <GestureHandlerRootView style={styles.list}>
        <DraggableFlatList
          data={stops}
          keyExtractor={keyOf}
          scrollEnabled={false}
          initialNumToRender={MAX_STOPS}
          keyboardShouldPersistTaps="handled"
          dragHitSlop={HANDLES}
          onDragEnd={({ from, to }) => onChange(moveStop(stops, from, to))}
          renderItem={({ item, getIndex, drag }) => {
            const at = getIndex() ?? 0;
            const moveTo = (to: number): (() => void) | undefined =>
              stops[to] && (() => onChange(moveStop(stops, at, to)));
            return (
              <StopRow
                stop={item.label}
                time={departTime && timeAtStop(departTime, item.offsetMin)}
                onDrag={drag}
                onEdit={() => setEdited(at)}
                onUp={moveTo(at - 1)}
                onDown={moveTo(at + 1)}
                onRemove={() =>
                  onChange(stops.filter((_, each) => each !== at))
                }
              />
            );
          }}
        />
      </GestureHandlerRootView>
      <Button
        kind="outlined"
        icon="plus"
        label={t('rides.form.addStop')}
        disabled={stops.length >= MAX_STOPS - 1}
        onPress={() => setEdited(stops.length)}
      />
      {edited !== undefined && (
        <Sheet
          title={t('rides.form.stop')}
          isOpen
          onClose={() => setEdited(undefined)}
        >
          <StopEditor
            stop={stops[edited] ?? blank}
            isTimed={Boolean(departTime)}
            province={province}
            onDone={stop => store(edited, stop)}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ list: { marginBottom: space.xs } });
