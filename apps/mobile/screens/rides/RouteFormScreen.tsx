import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteForm } from '@/components/rides/form/RouteForm';
import { RouteFrame } from '@/components/rides/RouteFrame';
import { useRoute } from '@/hooks/useRoutes';

function ExistingRoute({ id }: { id: string }): ReactElement {
  return (
    <RouteFrame query={useRoute(id)}>
      {route => <RouteForm route={route} />}
    </RouteFrame>
  );
}

// One route both creates and edits, so that the web loads the drag libraries only here.
export default function RouteFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <ExistingRoute id={id} /> : <RouteForm />;
}
