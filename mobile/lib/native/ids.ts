import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

const UUID_BYTES = 16;

/** Left alone, react-native-uuid draws on Math.random, and two phones could make the same id. */
export function newId(): string {
  return uuid.v4({ random: [...getRandomValues(new Uint8Array(UUID_BYTES))] });
}
