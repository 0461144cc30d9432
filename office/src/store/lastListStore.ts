import { create } from 'zustand';

/** The address of the list that was open last, with its filters. */
export const useLastListStore = create(() => ({ pathname: '', search: '' }));
