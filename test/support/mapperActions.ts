import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAdminClients } from '@dev/backend/admin';
import { press } from './renderApp';

export async function pressGameMenuItem(label: string): Promise<void> {
  await press('Game options');
  // Game Detail has a "Map pitch" button of its own until the menu covers it.
  await screen.findByRole('button', { name: 'Close' });
  await press(label);
}

export async function getCornerPoint(number: number) {
  const handle = await screen.findByTestId(`corner-${number}-handle`);
  const [{ translateX }, { translateY }] = StyleSheet.flatten(handle.props.style).transform;
  return { x: translateX as number, y: translateY as number };
}

export async function dragCornerTo(number: number, target: { x: number; y: number }): Promise<void> {
  const { x, y } = await getCornerPoint(number);
  const translation = { translationX: target.x - x, translationY: target.y - y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`corner-${number}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      translation,
      { state: State.END, ...translation },
    ]),
  );
}

/** Returns the documents of one of the account's collections on the server. */
export async function readServerDocuments(uid: string, collectionName: string): Promise<any[]> {
  const { docs } = await getAdminClients().firestore.collection(`users/${uid}/${collectionName}`).get();
  return docs.map((document) => ({ ...document.data(), id: document.id }));
}
