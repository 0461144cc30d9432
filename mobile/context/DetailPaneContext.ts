import { createContext } from 'react';

export interface Destination {
  name: string;
  params?: object;
}

interface DetailPane {
  shown: Destination | undefined;
  show(destination: Destination): void;
}

/** The room beside a list. Null where there is none, as on a phone. */
export const DetailPaneContext = createContext<DetailPane | null>(null);
