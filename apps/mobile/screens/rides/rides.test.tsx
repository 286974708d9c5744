import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { ACCOUNT } from '@/testing/account';
import { launchApp, storeSession } from '@/testing/launch';
import { answerRequests } from '@/testing/requests';
import { ROUTE } from '@/testing/rides';

async function open(path: string) {
  const made = answerRequests({
    'GET /account': ACCOUNT,
    'GET /places': { items: [] },
    'GET /routes': { items: [ROUTE], nextCursor: null },
    'GET /routes/ruta': ROUTE,
    'PUT /routes/ruta': ROUTE,
  });
  await storeSession();
  launchApp(path);
  return (call: string) => made.findLast(request => request.call === call);
}

describe('"near me"', () => {
  async function tapNearMe(granted: boolean) {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    const last = await open('/rides');
    const nearMe = await screen.findByRole('checkbox', { name: 'Cerca de mí' });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await act(async () => fireEvent.press(nearMe));
    return () => last('GET /routes').params;
  }

  it('asks only when tapped, and sends a rough position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 37.176487, longitude: -3.597929 },
    });
    const searched = await tapNearMe(true);
    await waitFor(() =>
      expect(searched()).toMatchObject({ lat: 37.18, lng: -3.6 })
    );
  });

  it('leaves typing and the map working when it is refused', async () => {
    const searched = await tapNearMe(false);
    await screen.findByText(/Sin permiso de ubicación/);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
    fireEvent.changeText(screen.getByLabelText('Centro o destino'), 'motril');
    await waitFor(() => expect(searched().q).toBe('motril'));
    await screen.findByLabelText('Mapa de las paradas');
  });

  it('says so when the phone has no position', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(
      new Error('Location is off')
    );
    await tapNearMe(true);
    expect(
      await screen.findByText(/No se ha podido obtener tu ubicación/)
    ).toBeTruthy();
  });
});

it.each([
  ['a button', () => fireEvent.press(screen.getByLabelText('Subir Dúrcal'))],
  [
    'a drag',
    () =>
      act(() =>
        screen
          .UNSAFE_getByType(DraggableFlatList)
          .props.onDragEnd({ from: 0, to: 1 })
      ),
  ],
])(
  'reorders stops with %s, keeping their ids and rising times',
  async (_way, reorder) => {
    const last = await open('/rides/edit?id=ruta');
    await screen.findByLabelText('Subir Dúrcal');
    reorder();
    fireEvent.press(screen.getByText('Guardar'));
    await waitFor(() =>
      expect(last('PUT /routes/ruta').body.stops).toMatchObject([
        { id: 'stop-0', offsetMin: 0 },
        { id: 'stop-2', label: 'Dúrcal', offsetMin: 10 },
        { id: 'stop-1', label: 'Armilla', offsetMin: 20 },
      ])
    );
  }
);
