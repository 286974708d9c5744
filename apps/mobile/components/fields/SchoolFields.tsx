import { useState, type ReactElement } from 'react';
import type { BoundField } from '@/hooks/useSchemaForm';
import type { FieldProps } from './Field';
import { MunicipalityField } from './MunicipalityField';
import { PlaceField } from './PlaceField';

type Text = string | null | undefined;

interface SchoolFieldsProps {
  school: FieldProps & { value: Text; onChange: (name: string) => void };
  municipality: FieldProps & BoundField<Text>;
  /** The name of the municipality that the form starts with. */
  municipalityName: Text;
  province?: string;
}

/** A school and its town. Picking the school fills in the town; both can be typed. */
export function SchoolFields({
  school,
  municipality,
  municipalityName,
  province,
}: SchoolFieldsProps): ReactElement {
  const [townName, setTownName] = useState(municipalityName);
  return (
    <>
      <PlaceField
        {...school}
        kind="school"
        province={province}
        onChange={(text, place) => {
          school.onChange(text);
          if (!place) return;
          municipality.onChange(place.municipality);
          setTownName(place.municipalityName);
        }}
      />
      <MunicipalityField
        {...municipality}
        name={townName}
        province={province}
      />
    </>
  );
}
