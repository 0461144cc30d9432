import { CommonActions, useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { DetailPaneContext } from '@/context/DetailPaneContext';

type Screens = ReactNavigation.RootParamList;

/** How a list opens a record: beside itself on a tablet, and on top of itself on a phone. */
export function useDetail() {
  const navigation = useNavigation();
  const pane = use(DetailPaneContext);

  function open<Name extends keyof Screens>(name: Name, params: Screens[Name]): void {
    if (pane) pane.show({ name, params });
    else navigation.dispatch(CommonActions.navigate(name, params));
  }

  return {
    open,
    isOpen: pane?.shown !== undefined,
    shows: (recordId: string) => Object.values(pane?.shown?.params ?? {}).includes(recordId),
  };
}
