import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** The fields of a form that show an error, with that error, so that the form can go to the first. */
export const InvalidFieldsContext = createContext<Map<HostInstance, string> | null>(null);
