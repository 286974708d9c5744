import { useRef, useState } from 'react';
import type { Place } from '@trayecto/domain/catalogue/schemas';
import type { Point } from '@trayecto/domain/common/geo';
import { roughPosition, type LocationFailure } from '@/services/location';
import { useDebounced } from './useDebounced';
import type { RouteFilters } from './useRoutes';

interface Where {
  text: string;
  code?: string;
  point?: Point;
  isLocating?: boolean;
  failure?: LocationFailure;
}

export interface SearchPlace extends Where {
  filters: RouteFilters;
  type: (text: string, place: Place | null) => void;
  toggleNearMe: () => void;
}

/** Where a search looks: a typed or picked place, or else around the phone. */
export function useSearchPlace(): SearchPlace {
  const [where, setWhere] = useState<Where>({ text: '' });
  const typed = useDebounced(where.text.trim().slice(0, 200));
  // A position that comes late must not replace what was typed meanwhile.
  const turn = useRef(0);

  async function toggleNearMe(): Promise<void> {
    const mine = ++turn.current;
    if (where.point || where.isLocating)
      return setWhere({ text: where.text, code: where.code });
    setWhere({ ...where, isLocating: true, failure: undefined });
    const position = await roughPosition();
    if (mine !== turn.current) return;
    setWhere(
      typeof position === 'string'
        ? { ...where, failure: position }
        : { text: '', point: position }
    );
  }

  const written = where.code
    ? { place: where.code }
    : { q: (where.text && typed) || undefined };
  return {
    ...where,
    filters: where.point ?? written,
    type(text, place) {
      turn.current++;
      setWhere({ text, code: place?.code });
    },
    toggleNearMe: () => void toggleNearMe(),
  };
}
