import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** The fields of a form that show an error, so that the form can scroll to the first. */
export const InvalidFieldsContext = createContext<Set<HostInstance> | null>(null);
